import { Platform } from 'react-native';

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** Props that bind keys, by their `KeyboardEvent.key`, in the browser. */
export function onKeys(handlers: Record<string, () => void>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyEvent): void {
      const handler = handlers[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
