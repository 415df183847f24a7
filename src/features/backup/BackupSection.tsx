import { mdiTrayArrowDown, mdiTrayArrowUp } from '@mdi/js';
import { useState, type ReactNode } from 'react';

import { applyImport, exportBackup, pickImport, type ImportPreview } from '@/store/backup/thunks';
import { useAppDispatch } from '@/store/hooks';
import { Divider } from '@/ui/Divider';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

import { PreviewSheet } from './PreviewSheet';

export function BackupSection(): ReactNode {
  const dispatch = useAppDispatch();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [busy, setBusy] = useState(false);

  function run(work: Promise<unknown>): void {
    setBusy(true);
    void work.finally(() => setBusy(false));
  }

  function confirm(confirmed: ImportPreview): void {
    setPreview(null);
    run(dispatch(applyImport(confirmed)));
  }

  return (
    <Section title="Backup">
      <Row
        icon={mdiTrayArrowUp}
        label="Export a backup"
        hint="Alarms, tags, settings and statistics, in one file"
        disabled={busy}
        onPress={() => run(dispatch(exportBackup()))}
      />
      <Divider />
      <Row
        icon={mdiTrayArrowDown}
        label="Import a backup"
        hint="From this app, the other NFC Alarm Clock, Fossify Clock or BlackyHawky Clock"
        disabled={busy}
        onPress={() => run(dispatch(pickImport()).then(setPreview))}
      />
      {preview && (
        <PreviewSheet preview={preview} onConfirm={() => confirm(preview)} onClose={() => setPreview(null)} />
      )}
    </Section>
  );
}
