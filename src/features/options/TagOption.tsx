import { mdiLockOutline, mdiNfcVariant } from '@mdi/js';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { selectTags } from '@/store/tags/slice';
import { RadioRow } from '@/ui/RadioRow';

import { hasRoute, requiring, takeNewTag, type TagDraftProps } from './draft';
import { Indent, Note, Option } from './Option';
import { RegisterButton } from './RegisterButton';

interface Props extends TagDraftProps {
  /** Whether the saved alarm needs a tag. The lock is suggested only as that is turned on. */
  wasRequired: boolean;
}

export function TagOption({ draft, onChange, wasRequired, onRegister }: Props): ReactNode {
  const tags = useAppSelector(selectTags);
  const { nfc, lacks } = useAppSelector((state) => state.phone);
  const register = (): void => onRegister((tagId) => takeNewTag(draft, tagId));
  const toggle = (nfcRequired: boolean): void =>
    nfcRequired && (tags.length === 0 || nfc === 'none') ? register() : onChange({ nfcRequired });

  const labelOf = (id: string): string | undefined => tags.find((tag) => tag.id === id)?.label;
  let hint = 'Only a scan stops it';
  if (nfc === 'none') hint = 'This phone has no NFC';
  else if (hasRoute(draft)) hint = `Route: ${draft.tagRoute.map(labelOf).join(', then ')}`;

  return (
    <Option icon={mdiNfcVariant} label="Require NFC to dismiss" hint={hint} value={draft.nfcRequired} onChange={toggle}>
      {!hasRoute(draft) && (
        <Indent>
          <View role="radiogroup" aria-label="Tag to scan">
            <RadioRow
              label="Any registered tag"
              selected={draft.nfcTagId === null}
              onPress={() => onChange(requiring([]))}
            />
            {tags.map(({ id, label }) => (
              <RadioRow
                key={id}
                label={label}
                selected={draft.nfcTagId === id}
                onPress={() => onChange(requiring([id]))}
              />
            ))}
          </View>
          <RegisterButton onPress={register} />
        </Indent>
      )}
      {!wasRequired && !draft.volumeLocked && !lacks.includes('volumeLock') && (
        <Note
          tone="accent"
          icon={mdiLockOutline}
          message="The volume keys can still silence it"
          action={{ label: 'Lock them', onPress: () => onChange({ volumeLocked: true }) }}
        />
      )}
    </Option>
  );
}
