import ts from 'typescript';

/** For BridgeTest.kt: values made from the engine's own types, which between them take every branch of every union. */
export function bridgeSamples() {
  const files = ['src/engine/effects.ts', 'src/engine/events.ts'];
  const program = ts.createProgram(files, { strict: true, types: [], lib: ['lib.es2022.d.ts'], noEmit: true });
  const checker = program.getTypeChecker();
  const exported = files.flatMap((file) =>
    checker.getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(file)!)!),
  );
  // Each number and text differs from all others, so that two fields cannot be swapped unnoticed.
  let serial = 0;

  function samplesOf(type: ts.Type): unknown[] {
    if (type.isUnion()) return type.types.flatMap(samplesOf);
    if (type.isStringLiteral()) return [type.value];
    if (type.flags & ts.TypeFlags.BooleanLiteral) return [checker.typeToString(type) === 'true'];
    if (type.flags & ts.TypeFlags.Null) return [null];
    if (type.flags & ts.TypeFlags.Number) return [++serial];
    if (type.flags & ts.TypeFlags.String) return [`"Früh" ⏰ ${++serial}`];
    if (checker.isArrayType(type)) return [[], samplesOf(checker.getTypeArguments(type as ts.TypeReference)[0])];
    const fields = type
      .getProperties()
      .map((field) => [field.name, samplesOf(checker.getTypeOfSymbol(field))] as const);
    if (fields.length === 0) throw new Error(`No sample for ${checker.typeToString(type)}`);
    const plain = Object.fromEntries(fields.map(([name, values]) => [name, values[0]]));
    return [
      plain,
      ...fields.flatMap(([name, values]) => values.slice(1).map((value) => ({ ...plain, [name]: value }))),
    ];
  }

  const named = (name: string) =>
    samplesOf(checker.getDeclaredTypeOfSymbol(exported.find((symbol) => symbol.name === name)!));
  return { effects: named('Effect'), events: named('HostEvent'), readings: named('Readings') };
}
