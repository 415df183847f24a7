import { mdiNfcVariant, mdiPencilOutline, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { Fragment, useState, type ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import type { NfcTag } from '@/store/model';
import { selectTags } from '@/store/tags/slice';
import { Divider } from '@/ui/Divider';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

import { DeleteTagDialog } from './DeleteTagDialog';
import { RenameTagDialog } from './RenameTagDialog';

export function TagsSection({ onRegister }: { onRegister: () => void }): ReactNode {
  const tags = useAppSelector(selectTags);
  const [renaming, setRenaming] = useState<NfcTag | null>(null);
  const [deleting, setDeleting] = useState<NfcTag | null>(null);
  return (
    <Section title="Tags">
      {tags.map((tag) => (
        <Fragment key={tag.id}>
          <Row
            icon={mdiNfcVariant}
            label={tag.label}
            trailing={
              <>
                <IconButton icon={mdiPencilOutline} label={`Rename ${tag.label}`} onPress={() => setRenaming(tag)} />
                <IconButton icon={mdiTrashCanOutline} label={`Delete ${tag.label}`} onPress={() => setDeleting(tag)} />
              </>
            }
          />
          <Divider />
        </Fragment>
      ))}
      <Row
        icon={mdiPlus}
        iconColor="accentText"
        label="Register tag"
        hint={tags.length === 0 ? 'An NFC sticker or card that an alarm can make you walk to' : undefined}
        onPress={onRegister}
      />
      {renaming && <RenameTagDialog tag={renaming} onClose={() => setRenaming(null)} />}
      {deleting && <DeleteTagDialog tag={deleting} onClose={() => setDeleting(null)} />}
    </Section>
  );
}
