export function AlarmPreview(): null {
  return null;
}
