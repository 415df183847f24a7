import assert from 'node:assert/strict';
import { exportAndroidBundle } from '../../scripts/android/bundle';
import { useRelease } from './release/use';

const LIMIT = 4_500_000;
const NOT_FOR_PHONES = [
  /^src\/platform\/(browser|host|simulated|simulator)\//,
  /\.(web|simulated)\.[jt]sx?$/,
  /^node_modules\/(react-dom|react-native-web|idb-keyval|expo-sqlite\/web)\//,
  // The engine itself runs in the service. Screens import only its helpers.
  /^src\/engine\/(session|step)\.ts$/,
  // Their native halves are left out of autolinking, so an import would throw.
  ...require('../../package.json').expo.autolinking.android.exclude.map((name) => new RegExp(`^node_modules/${name}/`)),
];

const { bytes, isBytecode, sources, script } = exportAndroidBundle();

for (const part of ['src/platform/android/', 'src/features/ringing/', 'node_modules/react-native/']) {
  assert(
    sources.some((source) => source.startsWith(part)),
    `The Android bundle has nothing from ${part}`,
  );
}
const strays = sources.filter((source) => NOT_FOR_PHONES.some((pattern) => pattern.test(source)));
assert(strays.length === 0, `The Android bundle must not hold:\n${strays.join('\n')}`);

useRelease(script);

console.log(`Measured: ${(bytes / 1e6).toFixed(2)} MB of ${isBytecode ? 'Hermes bytecode' : 'JavaScript'}`);
assert(!isBytecode || bytes <= LIMIT, `The bytecode is over its limit of ${LIMIT / 1e6} MB.`);
