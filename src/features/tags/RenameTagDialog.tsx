import { useState, type ReactNode } from 'react';

import { useAppDispatch } from '@/store/hooks';
import type { NfcTag } from '@/store/model';
import { renameTag } from '@/store/tags/thunks';
import { Dialog } from '@/ui/Dialog';

import { LabelField } from './LabelField';

export function RenameTagDialog({ tag, onClose }: { tag: NfcTag; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const [label, setLabel] = useState(tag.label);

  function save(): void {
    dispatch(renameTag(tag.id, label));
    onClose();
  }

  return (
    <Dialog title="Rename tag" confirm={{ label: 'Save', onPress: save }} onClose={onClose}>
      <LabelField value={label} onChange={setLabel} onSubmit={save} />
    </Dialog>
  );
}
