/** The state of everything on a device that can spoil an alarm. A host reports true for what does not apply to it. */
export interface Health {
  exactAlarms: boolean;
  notifications: boolean;
  fullScreen: boolean;
  /** False when the system restricts the app's work in the background. */
  backgroundAllowed: boolean;
  /** False when Do Not Disturb blocks alarms. */
  alarmsAudible: boolean;
  batteryPercent: number;
  charging: boolean;
  nfc: 'on' | 'off' | 'none';
  /** Whether the sound that was asked about can be read. */
  soundReadable: boolean;
}

/** Worst first. */
export const PROBLEMS = {
  exactAlarms: 'Alarms are not allowed, so nothing will ring',
  doNotDisturb: 'Do Not Disturb is blocking alarms',
  background: 'Battery restrictions can keep alarms from ringing',
  volume: 'The next alarm has its volume at 0',
  battery: 'The battery is low and not charging',
  notifications: 'Notifications are off, so an alarm shows no controls',
  fullScreen: 'Alarms cannot open over the lock screen',
  nfc: 'NFC is off, and the next alarm needs a tag',
  sound: 'The music for the next alarm cannot be read',
} as const;

export type Problem = keyof typeof PROBLEMS;

/** A phone left idle loses about this much in a night. */
const LOW_BATTERY = 15;

/** What can spoil the next alarm, worst first. The list's header and the evening's check both ask this. */
export function findProblems(health: Health, alarm: { volume: number; needsTag: boolean }): Problem[] {
  const found: Record<Problem, boolean> = {
    exactAlarms: !health.exactAlarms,
    doNotDisturb: !health.alarmsAudible,
    background: !health.backgroundAllowed,
    volume: alarm.volume === 0,
    battery: health.batteryPercent <= LOW_BATTERY && !health.charging,
    notifications: !health.notifications,
    fullScreen: !health.fullScreen,
    nfc: alarm.needsTag && health.nfc === 'off',
    sound: !health.soundReadable,
  };
  return (Object.keys(PROBLEMS) as Problem[]).filter((problem) => found[problem]);
}
