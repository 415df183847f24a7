/** Loaded on first use, which keeps the readers and the unzipper out of the script that a browser starts with. */
export { MOST_MORNINGS, writeOwn } from './format';
export { mergeBackup } from './merge';
export { readBackup } from './read';
