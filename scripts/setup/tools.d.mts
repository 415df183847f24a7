export type Tool = 'node' | 'chromium' | 'java' | 'maven' | 'actionlint';
export function findChromium(): string | undefined;
export function ensureTools(names: readonly Tool[]): void;
