import { readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, test } from 'vitest';

const TYPESCRIPT = 'modules/alarm-host/index.ts';
const BRIDGE = 'modules/alarm-host/android/src/main/java/app/nfcalarmclock/host/bridge';
const KOTLIN = readFileSync(`${BRIDGE}/AlarmHostModule.kt`, 'utf8');

const TYPES: Record<string, string> = { String: 'string', Int: 'number', Double: 'number', Boolean: 'boolean' };

const program = ts.createProgram([TYPESCRIPT], { strict: true, types: [], noResolve: true, lib: ['lib.es2022.d.ts'] });
const checker = program.getTypeChecker();
const source = program.getSourceFile(TYPESCRIPT)!;

function membersOf(name: string) {
  const symbol = checker.getExportsOfModule(checker.getSymbolAtLocation(source)!).find((it) => it.name === name)!;
  return checker.getDeclaredTypeOfSymbol(symbol).getProperties();
}

const signatureOf = (member: ts.Symbol) => checker.getTypeOfSymbol(member).getCallSignatures()[0];
const namesOf = (symbols: ts.Symbol[]) => symbols.map(({ name }) => name).sort();
const keysIn = (kotlin: string) => [...kotlin.matchAll(/"(\w+)" to /g)].map(([, key]) => key).sort();

/** A union of words crosses the bridge as a string. */
function wireType(parameter: ts.Symbol): string {
  const type = checker.getTypeOfSymbol(parameter);
  const present = checker.getNonNullableType(type);
  return checker.typeToString(checker.getBaseTypeOfLiteralType(present)) + (present === type ? '' : '?');
}

const declared = {
  name: /requireNativeModule<\w+>\('(\w+)'\)/.exec(source.text)![1],
  functions: membersOf('AlarmHostModule')
    .map((member) => {
      const signature = signatureOf(member);
      const async = signature.getReturnType().symbol?.name === 'Promise';
      return `${async ? 'async ' : ''}${member.name}(${signature.parameters.map((it) => `${it.name}: ${wireType(it)}`)})`;
    })
    .sort(),
  events: namesOf(membersOf('AlarmHostEvents')),
  sent: membersOf('AlarmHostEvents')
    .map((member) => {
      const fields = signatureOf(member).parameters.flatMap((it) => checker.getTypeOfSymbol(it).getProperties());
      return `${member.name}(${namesOf(fields)})`;
    })
    .sort(),
  conditions: namesOf(membersOf('Conditions')),
};

function definedIn(kotlin: string): typeof declared {
  const functions = kotlin.matchAll(/\b(Async)?Function\("(\w+)"\)\s*\{\s*(?:(\w+: [\w\s:,?]+?)\s*->)?/g);
  return {
    name: /\bName\("(\w+)"\)/.exec(kotlin)![1],
    functions: [...functions]
      .map(([, async, name, parameters = '']) => {
        const typed = [...parameters.matchAll(/(\w+): (\w+)(\??)/g)]
          .filter(([, , type]) => type !== 'Promise')
          .map(([, parameter, type, nullable]) => `${parameter}: ${TYPES[type] ?? type}${nullable}`);
        return `${async ? 'async ' : ''}${name}(${typed})`;
      })
      .sort(),
    events: /\bEvents\(([^)]*)\)/.exec(kotlin)![1].match(/\w+/g)!.sort(),
    sent: [
      ...new Set([...kotlin.matchAll(/sendEvent\("(\w+)"(.*)/g)].map(([, name, rest]) => `${name}(${keysIn(rest)})`)),
    ].sort(),
    conditions: keysIn(/fun conditions\(\)[^]*?\n {4}\}/.exec(kotlin)![0]),
  };
}

// The engine's effects and events are held against the Kotlin by src/BridgeTest.kt.
test('TypeScript and Kotlin agree on the native module’s functions, arguments and events', () => {
  expect(definedIn(KOTLIN)).toEqual(declared);
});

test.each([
  ['a renamed function', 'Function("offsetAt")', 'Function("offset")'],
  ['a function that is no longer async', 'AsyncFunction("send")', 'Function("send")'],
  ['an argument of another type', 'instant: Double', 'instant: String'],
  ['an argument that can no longer be null', 'soundRef: String?', 'soundRef: String'],
  ['an event that is not declared', '"onTag", "onRequest"', '"onTag"'],
  ['a renamed field of an event', '"uid" to', '"id" to'],
])('%s is a disagreement', (_, text, replacement) => {
  expect(definedIn(KOTLIN.replace(text, replacement))).not.toEqual(declared);
});
