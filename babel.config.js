/**
 * Expo's tree shaking loses the script of `new Worker(new URL('./name', base))`, which is how expo-sqlite starts in a
 * browser. It keeps the script of `new Worker(require.unstable_resolveWorker('./name'))`.
 */
const keepWorkers = ({ template }) => ({
  visitor: {
    NewExpression(path) {
      const [url] = path.get('arguments');
      if (path.node.callee.name !== 'Worker' || !url?.isNewExpression()) return;
      const [name] = url.node.arguments;
      if (name?.type === 'StringLiteral')
        url.replaceWith(template.expression.ast`require.unstable_resolveWorker(${name})`);
    },
  },
});

/** On a phone each worklet carries its own source as text, for a second runtime. A browser has no use for that copy. */
const webWorklets = ['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }];

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset cannot pass options to its own copy of the worklets plugin.
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    plugins: [keepWorkers, './scripts/inline-icons.cjs', ...(web ? [webWorklets] : [])],
  };
};
