import { mdiArrowUp, mdiClose, mdiMapMarkerPath, mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { LIMITS } from '@/store/model';
import { selectTags } from '@/store/tags/slice';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { space } from '@/ui/tokens';

import { hasRoute, moveEarlier, requiring, startRoute, takeNewTag, type TagDraftProps } from './draft';
import { Indent, Option } from './Option';
import { RegisterButton } from './RegisterButton';

export function RouteOption({ draft, onChange, onRegister }: TagDraftProps): ReactNode {
  const tags = useAppSelector(selectTags);
  const noNfc = useAppSelector((state) => state.phone.nfc === 'none');
  const route = draft.tagRoute;
  const registered = tags.map(({ id }) => id);
  const spare = tags.filter(({ id }) => !route.includes(id));
  const setRoute = (tagIds: string[]): void => onChange(requiring(tagIds));

  function toggle(on: boolean): void {
    if (!on) setRoute(route.slice(0, 1));
    else if (noNfc || tags.length < 2) onRegister((tagId) => startRoute(draft, [...registered, tagId]));
    else onChange(startRoute(draft, registered));
  }

  let hint = `Scan 2 to ${LIMITS.route} tags, in order`;
  if (noNfc) hint = 'Needs a phone with NFC';
  else if (tags.length === 0) hint = 'Register two tags, and scan both in order';
  else if (tags.length === 1) hint = 'Register a second tag, and scan both in order';

  return (
    <Option icon={mdiMapMarkerPath} label="Tag route" hint={hint} value={hasRoute(draft)} onChange={toggle}>
      <Indent>
        {route.map((id, index) => {
          const label = tags.find((tag) => tag.id === id)?.label;
          const controls = (
            <>
              {index > 0 && (
                <IconButton
                  icon={mdiArrowUp}
                  label={`Move ${label} earlier`}
                  onPress={() => setRoute(moveEarlier(route, index))}
                />
              )}
              <IconButton
                icon={mdiClose}
                label={`Remove ${label} from the route`}
                disabled={route.length <= 2}
                onPress={() => setRoute(route.filter((other) => other !== id))}
              />
            </>
          );
          return <Row key={id} label={`${index + 1}. ${label}`} trailing={controls} />;
        })}
        {route.length < LIMITS.route && (
          <>
            <View style={styles.spare}>
              {spare.map(({ id, label }) => (
                <Chip
                  key={id}
                  icon={mdiPlus}
                  text={label}
                  label={`Add ${label} to the route`}
                  onPress={() => setRoute([...route, id])}
                />
              ))}
            </View>
            <RegisterButton onPress={() => onRegister((tagId) => takeNewTag(draft, tagId))} />
          </>
        )}
      </Indent>
    </Option>
  );
}

const styles = StyleSheet.create({
  spare: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, paddingHorizontal: space.lg - 2 },
});
