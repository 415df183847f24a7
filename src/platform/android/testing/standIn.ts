import type { AlarmHost, Conditions, Grant } from '../../../../modules/alarm-host';

type Listener = (event?: unknown) => void;

/** Stands in for the Kotlin module: a phone's state to set, and a record of what was asked of it. */
export function standIn(overrides: Partial<AlarmHost> = {}) {
  const listeners = new Set<{ name: string; listener: Listener }>();
  const phone = {
    conditions: {
      exactAlarms: true,
      notifications: true,
      fullScreen: true,
      backgroundAllowed: true,
      alarmsAudible: true,
      batteryPercent: 80,
      charging: false,
      nfc: 'on',
      hour24: true,
      firstDayOfWeek: 1,
      locked: false,
    } as Conditions,
    grants: { music: 'unasked', notifications: 'unasked' } as Record<Grant, ReturnType<AlarmHost['grant']>>,
    /** What the user says to a prompt. */
    answer: 'granted' as 'granted' | 'refused',
    /** The prompts and system pages that the user has been shown. */
    shown: [] as string[],
    requests: [] as string[],
    capturing: false,
    playing: null as string | null,
    tracks: [] as string[],
    emit(name: string, event?: unknown) {
      for (const entry of [...listeners]) if (entry.name === name) entry.listener(event);
    },
  };
  const native: AlarmHost = {
    addListener(name, listener) {
      const entry = { name, listener: listener as Listener };
      listeners.add(entry);
      return { remove: () => void listeners.delete(entry) };
    },
    send: async () => {},
    offsetAt: () => 3_600_000,
    conditions: () => phone.conditions,
    grant: (name) => phone.grants[name],
    async askFor(name) {
      phone.shown.push(`${name} prompt`);
      phone.grants[name] = phone.answer;
    },
    openPage: async (page) => void phone.shown.push(`${page} page`),
    unlock: async () => void phone.shown.push('lock screen'),
    takeRequest: () => phone.requests.shift() ?? null,
    captureTags: (on) => void (phone.capturing = on),
    listTracks: async (search, offset, limit) =>
      phone.tracks
        .filter((ref) => ref.includes(search))
        .slice(offset, offset + limit)
        .map((ref) => ({ ref, title: ref.slice(ref.lastIndexOf('/') + 1), detail: '' })),
    async trackCounts() {
      const counts: Record<string, number> = {};
      for (const folder of phone.tracks.map((path) => path.slice(0, path.lastIndexOf('/')))) {
        counts[folder] = (counts[folder] ?? 0) + 1;
      }
      return counts;
    },
    firstTrackIn: async (folder) => phone.tracks.find((path) => path.startsWith(`${folder}/`)) ?? null,
    canRead: async () => true,
    previewTone: (tone) => void (phone.playing = tone),
    previewTrack: (ref) => void (phone.playing = ref),
    stopPreview: () => void (phone.playing = null),
    pickDocument: async () => null,
    createDocument: async () => null,
    describeDocument: () => Promise.reject(new Error('No such document')),
    readDocument: () => Promise.reject(new Error('No such document')),
    writeDocument: () => Promise.reject(new Error('No such document')),
    ...overrides,
  };
  return { native, phone };
}
