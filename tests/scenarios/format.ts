import * as z from 'zod';
import { CHANNELS } from '@/engine/plan';
import { USUAL_CONDITIONS } from '@/platform/simulated/world';
import { alarmFieldsSchema, morningSchema, settingsSchema } from '@/store/model';
import { START } from '../support/rig';

/** The scenario format, which docs/scenarios.md describes. Every object is strict, so a misspelt key is an error. */

const only = (keys: string[]) => z.strictObject(Object.fromEntries(keys.map((key) => [key, z.unknown().optional()])));

const text = z.coerce.string();
const instant = z.string().refine((value) => !Number.isNaN(Date.parse(value)), 'not an ISO instant');
const tag = z.enum(['A', 'B', 'C']);
const channel = z.enum(CHANNELS);
const files = z.record(z.string(), z.enum(['ok', 'corrupt']));
const alarm = z.string();
const enabled = z.boolean();

const FIELDS = [...Object.keys(alarmFieldsSchema.shape), 'time'];
const READ_ONLY_FIELDS = ['id', 'createdAt', 'sortOrder', 'nextTriggerAt', 'snoozedUntil', 'soundFailed', 'importNote'];
const fields = only(FIELDS);
const settings = only(Object.keys(settingsSchema.shape));

const ACTIONS = {
  snooze: { alarm: alarm.optional() },
  dismiss: { alarm: alarm.optional() },
  quiet: { alarm: alarm.optional() },
  press: { button: z.string() },
  scan: { tag: tag.optional(), uid: text.optional() },
  edit: { alarm, set: fields },
  copy: { alarm },
  delete: { alarm },
  undo: { alarm },
  skip: { alarm },
  unskip: { alarm },
  test: { alarm },
  registerTag: { tag },
  deleteTag: { tag },
  setTimeout: { minutes: z.number() },
  settings: { set: settings },
  lock: {},
  unlock: {},
  open: {},
  kill: {},
  killAfter: { effects: z.int().positive() },
  forceStop: {},
  powerOff: {},
  powerOn: {},
  setZone: { zone: z.string() },
  shiftClock: { minutes: z.number() },
  setVolume: { channel, to: z.number() },
  silentMode: { enabled },
  nfc: { enabled },
  musicPermission: { enabled },
  call: { enabled },
  phone: { set: only(Object.keys(USUAL_CONDITIONS)) },
  setFiles: { files },
  import: { file: z.string() },
};

const expectations = z
  .strictObject({
    ringing: z.string().nullable(),
    level: z.number(),
    sound: z.string().nullable(),
    channel: channel.nullable(),
    vibrating: z.boolean(),
    awake: z.boolean(),
    systemVolume: z.partialRecord(channel, z.number()),
    spoken: z.array(z.string()),
    message: z.string(),
    phase: z.record(alarm, z.string().nullable()),
    notices: z.array(z.string()),
    alerts: z.array(z.string()),
    stats: only(['dismissed', 'snoozed', 'missed', 'created', 'deleted']),
    alarms: z.record(alarm, only([...FIELDS, ...READ_ONLY_FIELDS]).nullable()),
    next: z.record(alarm, instant.nullable()),
    mornings: z.array(only(Object.keys(morningSchema.shape))),
  })
  .partial();

const scenario = z.strictObject({
  name: text,
  zone: z.string().default(USUAL_CONDITIONS.zone),
  start: instant.default(START),
  missedTimeoutMinutes: z.number().optional(),
  settings: settings.default({}),
  tags: z.array(tag).default(['A', 'C']),
  files: files.default({}),
  alarms: z.record(alarm, fields).default({}),
  steps: z.array(z.looseObject({ at: z.string() })),
});

export type Expectations = z.infer<typeof expectations>;
export type ActionName = keyof typeof ACTIONS;
export type Arguments<Name extends ActionName> = z.infer<z.ZodObject<(typeof ACTIONS)[Name]>>;
export type Step = { at: string; time: number } & ({ expect: Expectations } | { do: ActionName });
export type Scenario = Omit<z.infer<typeof scenario>, 'steps'> & { steps: Step[] };

export function parseScenario(raw: unknown): Scenario {
  const parsed = check(scenario, raw, 'set-up');
  return {
    ...parsed,
    steps: parsed.steps.map((step) => ({ ...parseStep(step), time: timeOf(step.at, parsed.start) })),
  };
}

function parseStep(step: { at: string; do?: unknown }) {
  const at = z.string();
  if (step.do === undefined) return check(z.strictObject({ at, expect: expectations }), step, step.at);
  const name = step.do as ActionName;
  if (!Object.hasOwn(ACTIONS, name)) throw new Error(`${step.at}: unknown action "${name}"`);
  return check(z.strictObject({ at, do: z.literal(name), ...ACTIONS[name] }), step, step.at);
}

function check<Schema extends z.ZodType>(schema: Schema, value: unknown, where: string): z.infer<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`${where}: ${z.prettifyError(result.error).replaceAll('\n', ' ')}`);
  return result.data;
}

function timeOf(at: string, start: string): number {
  const offset = /(Z|[+-]\d\d:\d\d)$/.exec(start)?.[0];
  const time = Date.parse(/^\d\d:\d\d/.test(at) ? `${start.slice(0, 10)}T${at}${offset}` : at);
  if (Number.isNaN(time)) throw new Error(`"${at}" is neither HH:MM[:SS] nor an ISO instant`);
  return time;
}
