const icons = require('@mdi/js');

/** A Babel plugin. Metro bundles whole modules, and this one holds 7,000 icons: copy in only those named. */
module.exports = ({ template, types }) => ({
  name: 'inline-icons',
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({ imported, local }) => {
        const drawing = icons[imported?.name];
        if (!drawing) throw path.buildCodeFrameError(`@mdi/js has no icon named ${local.name}.`);
        path.scope.removeBinding(local.name);
        return template.statement.ast`const ${local.name} = ${types.stringLiteral(drawing)};`;
      });
      for (const constant of path.replaceWithMultiple(constants)) {
        path.scope.registerDeclaration(constant);
      }
    },
  },
});
