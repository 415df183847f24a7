import { globSync } from 'node:fs';

/** All the Kotlin that goes into the app, the Activity that the config plugin copies included. */
export const shippedKotlin = (root = '.'): string[] =>
  globSync('modules/**/*.kt', { cwd: root, exclude: ['**/build', '**/node_modules'] }).sort();
