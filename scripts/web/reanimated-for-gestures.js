// gesture-handler loads Reanimated with require(), which keeps all of it from tree shaking. This is all that it uses.
import { createAnimatedComponent } from 'react-native-reanimated';

export {
  isSharedValue,
  NativeEventsManager,
  setGestureState,
  useComposedEventHandler,
  useEvent,
  useHandler,
  useSharedValue,
} from 'react-native-reanimated';
export default { createAnimatedComponent };
