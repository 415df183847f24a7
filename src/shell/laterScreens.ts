// What the list and the ringing screen can do without. `Later` hands these out.
export { BackupSection } from '@/features/backup/BackupSection';
export { OptionsSheet } from '@/features/options/OptionsSheet';
export { AppearanceScreen } from '@/features/settings/AppearanceScreen';
export { SettingsScreen } from '@/features/settings/SettingsScreen';
export { SoundPickerScreen } from '@/features/sound/SoundPickerScreen';
export { StatisticsScreen } from '@/features/statistics/StatisticsScreen';
export { RegisterTagScreen } from '@/features/tags/RegisterTagScreen';
export { TagsSection } from '@/features/tags/TagsSection';
