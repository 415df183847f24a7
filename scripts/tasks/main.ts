import { resolve } from 'node:path';
import { ensureTools } from '../setup/tools.mjs';
import { COMMANDS } from './commands';
import { execute } from './task';
import { test } from './test';

async function main([name = '', ...args]: string[]): Promise<number> {
  if (name === 'test') return test(args);
  const command = COMMANDS[name];
  if (!command) throw new Error(`There is no command "${name}". Try test, ${Object.keys(COMMANDS).join(', ')}.`);
  ensureTools(command.needs ?? []);
  const fromUser = (arg: string): string => (arg.startsWith('-') ? arg : resolve(process.env.INIT_CWD ?? '.', arg));
  const { code } = await execute([...command.run, ...(command.takesFiles ? args.map(fromUser) : args)], 'inherit');
  return code;
}

main(process.argv.slice(2)).then(
  (code) => (process.exitCode = code),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
