const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');
const CORE = ['src/engine', 'src/store'];

/** What each folder may import besides itself. The first match counts, and `*` stands for one folder. */
const MAY_IMPORT = {
  'src/engine': [],
  'src/store': ['src/engine'],
  'src/ui': ['assets'],
  'src/features/*': [...CORE, 'src/ui'],
  'src/platform/android': [...CORE, 'src/platform/sqlite', 'modules'],
  'src/platform/browser': [...CORE, 'src/platform/sqlite', 'src/platform/host', 'assets'],
  'src/platform/simulated': [...CORE, 'src/platform/host'],
  'src/platform/simulator': [
    ...CORE,
    ...['host', 'simulated', 'browser', 'sqlite'].map((name) => `src/platform/${name}`),
  ],
  'src/platform/*': CORE,
  'src/shell': ['src', 'assets'],
};
const DEVICE_LIBRARY = /^expo-(sqlite|file-system|document-picker|sharing|haptics|keep-awake|modules-core)/;
const SIMULATION = /^src\/platform\/simulat(ed|or)(\/|$)|\.simulated(\.tsx?)?$/;

const fromRoot = (file) => path.relative(ROOT, file).replaceAll(path.sep, '/');
const isInside = (file, folder) => `${file}/`.startsWith(`${folder}/`);

function homeOf(file) {
  for (const [pattern, allowed] of Object.entries(MAY_IMPORT)) {
    const folder = file.match(`^${pattern.replace('*', '[^/]+')}(?=/)`)?.[0];
    if (folder) return { folder, allowed };
  }
  return { folder: path.posix.dirname(file), allowed: [] };
}

/** Why `file` may not import `name`, or nothing if it may. */
function objection(file, name) {
  const { folder, allowed } = homeOf(file);
  if (!/^(\.|@\/)/.test(name)) {
    if (folder === 'src/engine') return 'The engine runs alone on Rhino, so it imports no package.';
    if (DEVICE_LIBRARY.test(name) && !isInside(file, 'src/platform')) return 'Device libraries belong in src/platform.';
    return undefined;
  }
  const target = name.startsWith('@/') ? `src/${name.slice(2)}` : path.posix.join(path.posix.dirname(file), name);
  if (SIMULATION.test(target) && !SIMULATION.test(file)) {
    return 'Only *.simulated files may import the simulated phone, which keeps it out of shipped bundles.';
  }
  if ([folder, ...allowed].some((other) => isInside(target, other))) return undefined;
  return `${folder} may import ${allowed.join(', ') || 'no other folder'}, but not ${target}.`;
}

exports.importDirections = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const check = ({ source }) => {
      const message = typeof source?.value === 'string' && objection(fromRoot(context.filename), source.value);
      if (message) context.report({ node: source, message });
    };
    return { 'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': check };
  },
};
