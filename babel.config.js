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

module.exports = (api) => {
  api.cache(true);
  return { presets: ['babel-preset-expo'], plugins: [keepWorkers, './scripts/inline-icons.cjs'] };
};
