import { setImmediate as nextTurn } from 'node:timers/promises';
import { createContext, runInContext, type Script } from 'node:vm';
import { standIn } from '@/platform/android/testing/standIn';
import { SimulatedPhone } from '@/platform/simulated/SimulatedPhone';
import { inert, sqlite, worklets } from './libraries';
import { views } from './views';

/** A Monday, 06:00 in Berlin. */
const START = Date.parse('2027-01-11T05:00:00Z');
const WINDOW = { width: 400, height: 800, scale: 1, fontScale: 1, densityDpi: 160 };

/** Node has these, and Hermes does not. */
const NOT_IN_HERMES = [
  'Array.fromAsync',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'globalThis.SharedArrayBuffer',
  'globalThis.WebAssembly',
];

/** Runs a release's script as a new process does, with stand-ins for all that is native and the engine behind them. */
export function startProcess(script: Script) {
  const unused = () => Promise.reject(new Error('On Android the database belongs to expo-sqlite.'));
  const phone = new SimulatedPhone({ time: START, openDatabase: unused, openDatabaseFrom: unused });
  const { host, clock } = phone.open();
  const { native, phone: bridge } = standIn({
    send: (event) => host.send(JSON.parse(event)),
    offsetAt: clock.offsetAt,
  });
  host.subscribe((status) => bridge.emit('onStatus', { status: JSON.stringify(status) }));

  const screen = views();
  const faults = [];
  const timers = new Map();
  let ids = 0;
  const after = (callback, ms = 0, ...args) => {
    timers.set(++ids, { at: phone.now() + ms, run: () => callback(...args) });
    return ids;
  };
  const cancel = (id) => timers.delete(id);

  const constants = (values) => inert({ getConstants: () => values });
  let created = false;
  const modules = {
    // Expo runs a module's OnCreate only when the script reads this, which lazy imports leave to chance.
    get NativeUnimoduleProxy() {
      created = true;
      return { exportedMethods: {}, modulesConstants: {} };
    },
    PlatformConstants: constants({ Version: 36, reactNativeVersion: { major: 0, minor: 88, patch: 1 } }),
    DeviceInfo: constants({ Dimensions: { windowPhysicalPixels: WINDOW, screenPhysicalPixels: WINDOW } }),
    AppState: constants({ initialAppState: 'active' }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: inert({ now: () => phone.now() - START, getSupportedPerformanceEntryTypes: () => [] }),
    NativeDOMCxx: inert({ measureLayout: screen.manager.measureLayout }),
    ExceptionsManager: inert({ reportException: ({ message }) => faults.push(message) }),
    WorkletsModule: inert({ installTurboModule: () => (global.__workletsModuleProxy = worklets()) }),
    ReanimatedModule: inert({ installTurboModule: () => (global.__reanimatedModuleProxy = inert()) }),
    RNGestureHandlerModule: inert({ installUIRuntimeBindings: () => true }),
    // With no answers, the script's own defaults hold.
    NativeReactNativeFeatureFlagsCxx: inert(),
    ...Object.fromEntries(['ExpoGo', 'ExpoUpdates', 'RNEdgeToEdge', 'EXDevLauncher'].map((name) => [name, null])),
  };

  const global = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ NativeProps: {} }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => screen.config,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: new Proxy({}, { get: (_, name) => (name in modules ? modules[name] : constants({})) }),
    nativeFabricUIManager: inert(screen.manager),
    nativeLoggingHook: (message, level) => level >= 2 && faults.push(message),
    HermesInternal: { hasPromise: () => true, useEngineQueue: () => true },
    expo: {
      uuidv4: () => crypto.randomUUID(),
      EventEmitter: class {},
      NativeModule: class {},
      SharedObject: class {},
      modules: {
        get AlarmHost() {
          if (!created) faults.push('AlarmHost was required before its OnCreate, so it would send no status.');
          return native;
        },
        ExpoSQLite: sqlite(),
        ExpoAsset: {},
        ExponentConstants: {},
      },
    },
    setTimeout: after,
    clearTimeout: cancel,
    setInterval: () => 0,
    clearInterval() {},
    requestAnimationFrame: (callback) => after(callback, 16, phone.now() - START),
    cancelAnimationFrame: cancel,
    TextDecoder,
    TextEncoder,
  });
  for (const name of NOT_IN_HERMES) runInContext(`delete ${name}`, global);
  runInContext('Date', global).now = () => phone.now();
  script.runInContext(global);

  /** Runs promises and React, and nothing else: all that an Activity behind the lock screen gets. */
  async function settle() {
    for (let turn = 0; turn < 20; turn++) await nextTurn();
    if (faults.length > 0) throw new Error(faults.join('\n'));
  }

  /** A second in front: frames are drawn and timers run. */
  async function show() {
    for (let frame = 0; frame < 10; frame++) {
      await phone.runUntil(phone.now() + 100, nextTurn);
      screen.layOut();
      for (const [id, { at, run }] of [...timers]) if (at <= phone.now() && cancel(id)) run();
      await settle();
    }
  }

  /** Starts a root component, as an Activity does. */
  function open(name) {
    const rootTag = name === 'main' ? 1 : 11;
    global.RN$AppRegistry.runApplication(name, { rootTag, initialProps: {}, fabric: true });
    return {
      words: () => screen.words(rootTag),
      close: () => global.RN$stopSurface(rootTag),
      async press(...names) {
        for (const control of names) {
          screen.press(rootTag, control);
          await show();
        }
      },
    };
  }

  const sleep = (until) => phone.runUntil(until, nextTurn);

  return { phone, native, bridge, open, settle, show, sleep };
}
