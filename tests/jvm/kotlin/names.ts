import { basename } from 'node:path';
import type { Diagnostic } from './compile';

/** By file: the platform's names that it uses. */
export type Names = Record<string, string[]>;

/** These follow from an unknown name, which is reported itself. */
const ECHOES = ['CANNOT_INFER_PARAMETER_TYPE', 'NEW_INFERENCE_NO_INFORMATION_FOR_PARAMETER'];

/** The compiler, lacking the platform's meaning of a name, took one of Kotlin's own. Each case is listed with its kind. */
const MIX_UPS = [
  'DEPRECATION_ERROR',
  'EQUALITY_NOT_APPLICABLE',
  'FUNCTION_CALL_EXPECTED',
  'INAPPLICABLE_CANDIDATE',
  'INTERFACE_AS_FUNCTION',
  'ITERATOR_AMBIGUITY',
  'OVERLOAD_RESOLUTION_AMBIGUITY',
  'SUPERTYPE_NOT_INITIALIZED',
  'TYPE_CANT_BE_USED_FOR_CONST_VAL',
  'UNRESOLVED_REFERENCE_WRONG_RECEIVER',
];

/** An import that this compiler should find. Gradle generates R. */
const OWN_IMPORT = /^import (?!.*\.R$)(app\.nfcalarmclock|java|kotlin|org\.mozilla)\./;

/** How an error appears in the list. Null for one that the missing platform cannot explain. */
function nameIn({ kind, message, source, marked }: Diagnostic): string | null {
  if (kind === 'UNRESOLVED_IMPORT') return OWN_IMPORT.test(source) ? null : source;
  if (kind === 'UNRESOLVED_REFERENCE') return /'(.+?)'/.exec(message)![1];
  if (kind === 'NOTHING_TO_OVERRIDE') return `override ${/'(.+?)'/.exec(message)![1]}`;
  return MIX_UPS.includes(kind) ? `${marked} (${kind})` : null;
}

const telling = (diagnostics: Diagnostic[]) => diagnostics.filter(({ kind }) => !ECHOES.includes(kind));

export function namesIn(diagnostics: Diagnostic[]): Names {
  const names: Names = {};
  for (const diagnostic of telling(diagnostics)) {
    const name = nameIn(diagnostic);
    const file = basename(diagnostic.file);
    if (name) names[file] = [...new Set([...(names[file] ?? []), name])].sort();
  }
  return Object.fromEntries(Object.entries(names).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Each error that the reviewed list does not account for, and each entry of the list that is no longer used. */
export function faultsIn(diagnostics: Diagnostic[], reviewed: Names): string[] {
  const found = namesIn(diagnostics);
  const unexplained = telling(diagnostics).flatMap((diagnostic) => {
    const { file, line, kind, message } = diagnostic;
    const name = nameIn(diagnostic);
    if (name === null) return `${file}:${line}: [${kind}] ${message}`;
    return reviewed[basename(file)]?.includes(name) ? [] : `${file}:${line}: not in the reviewed list: ${name}`;
  });
  const unused = Object.entries(reviewed).flatMap(([file, names]) =>
    names.filter((name) => !found[file]?.includes(name)).map((name) => `${file}: listed but not used: ${name}`),
  );
  return [...unexplained, ...unused];
}
