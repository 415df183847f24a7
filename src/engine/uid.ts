/** A tag's ID as upper-case hex. Letter case and separators do not matter; leading zeros do. */
export function normaliseUid(uid: string): string {
  return uid.replace(/[^0-9a-f]/gi, '').toUpperCase();
}
