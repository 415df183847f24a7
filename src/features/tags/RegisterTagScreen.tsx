import { mdiNfcVariantOff } from '@mdi/js';
import { useRef, useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector, usePlatform } from '@/store/hooks';
import { registerTag } from '@/store/tags/thunks';
import { Dialog } from '@/ui/Dialog';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useBack } from '@/ui/useBack';

import { LabelForm } from './LabelForm';
import { ReadPrompt } from './ReadPrompt';
import { useTagReading } from './useTagReading';

interface Props {
  /** Takes the new tag's id, or null if the user went back. */
  onDone: (tagId: string | null) => void;
}

export function RegisterTagScreen({ onDone }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { phone } = usePlatform();
  const nfc = useAppSelector((state) => state.phone.nfc);
  const inBrowser = useAppSelector((state) => state.phone.lacks.includes('ringsWhenClosed'));
  const reading = useTagReading();
  const [label, setLabel] = useState('');
  const [asking, setAsking] = useState(false);
  const saved = useRef<string | null>(null);
  const back = (): void => (reading?.stage === 'confirmed' ? setAsking(true) : onDone(null));
  useBack(back);

  function save(uid: string): void {
    // A second tap can land while the screen slides away.
    if (saved.current) return;
    saved.current = dispatch(registerTag(uid, label));
    if (saved.current) onDone(saved.current);
  }

  let content = <ReadPrompt reading={reading} />;
  if (reading?.stage === 'confirmed') {
    content = <LabelForm label={label} onChange={setLabel} onSave={() => save(reading.uid)} />;
  } else if (nfc === 'none') {
    const detail = inBrowser
      ? 'Tags need the phone app, or Chrome on an Android phone. Alarms work without one.'
      : 'Alarms work without a tag. To make one harder to sleep through, try the stay-up check in its options.';
    content = <EmptyState icon={mdiNfcVariantOff} message="This phone has no NFC" detail={detail} />;
  } else if (nfc === 'off') {
    content = (
      <EmptyState
        icon={mdiNfcVariantOff}
        message="Turn on NFC"
        detail={inBrowser ? 'Switch it on, and let this site use it.' : 'The phone needs it to read a tag.'}
        action={{ label: inBrowser ? 'Try again' : 'Open settings', onPress: () => phone.fix('nfc') }}
      />
    );
  }

  return (
    <Screen title="Register tag" onBack={back}>
      {content}
      {asking && (
        <Dialog
          title="Discard this tag?"
          message="It is not saved yet."
          closeLabel="Keep editing"
          confirm={{ label: 'Discard', danger: true, onPress: () => onDone(null) }}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
