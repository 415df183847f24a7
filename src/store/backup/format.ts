import * as z from 'zod/mini';

import type { Instant } from '@/engine/time';

import { selectAlarms } from '../alarms/selectors';
import { alarmSchema, faultIn, morningSchema, settingsSchema, statsSchema, tagSchema, type Morning } from '../model';
import type { RootState } from '../state';
import { selectTags } from '../tags/slice';
import { Refusal, type Backup } from './backup';

/** Our own backup file. docs/backup-format.md describes it. */
export const FORMAT = 'nfc-alarm-clock-backup';
const VERSION = 1;

/** At up to 560 bytes each, these and a full list fit in a file that can be imported again. */
export const MOST_MORNINGS = 30_000;

const savedAlarmSchema = z.omit(alarmSchema, {
  sortOrder: true,
  revision: true,
  pendingDelete: true,
  soundFailed: true,
});

const endedMorningSchema = z.extend(morningSchema, { outcome: morningSchema.shape.outcome.def.innerType });

const fileSchema = z.object({
  version: z.literal(VERSION),
  alarms: z.array(savedAlarmSchema),
  tags: z.array(tagSchema),
  settings: settingsSchema,
  stats: statsSchema,
  mornings: z.array(endedMorningSchema),
});

export function writeOwn(state: RootState, mornings: Morning[], now: Instant): string {
  const file = {
    format: FORMAT,
    version: VERSION,
    exportedAt: new Date(now).toISOString(),
    alarms: selectAlarms(state).map(({ sortOrder, revision, pendingDelete, soundFailed, ...saved }) => saved),
    tags: selectTags(state),
    settings: state.settings,
    stats: state.stats,
    mornings,
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function readOwn(json: Record<string, unknown>): Backup {
  if (typeof json.version === 'number' && json.version > VERSION) {
    throw new Refusal('This backup is from a newer version of this app. Update the app first.');
  }
  const { data } = fileSchema.safeParse(json);
  if (!data) throw new Refusal(`This backup is damaged: ${faultIn(fileSchema, json)}`);
  const { alarms, tags, settings, stats, mornings } = data;
  return {
    source: 'this app',
    alarms: alarms.map(({ id, createdAt, importNote, ...fields }) => ({
      id,
      createdAt,
      fields,
      importNote,
      changes: [],
    })),
    tags: tags.map((tag) => ({ ...tag, key: tag.id })),
    dropped: [],
    own: { settings, stats, mornings },
  };
}
