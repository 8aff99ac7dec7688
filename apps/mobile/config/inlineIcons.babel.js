const iconPaths = require('@mdi/js');

/** Turns `import { mdiHome } from '@mdi/js'` into a constant, so the other 7,000 icons stay out. */
module.exports = ({ types }) => ({
  name: 'inline-icons',
  visitor: {
    ImportDeclaration(declaration) {
      if (declaration.node.source.value !== '@mdi/js') return;

      const constants = declaration.node.specifiers.map(({ imported, local }) => {
        const path = iconPaths[imported?.name];
        if (!path) throw declaration.buildCodeFrameError(`@mdi/js has no icon ${local.name}.`);
        return types.variableDeclarator(types.identifier(local.name), types.stringLiteral(path));
      });
      declaration.replaceWith(types.variableDeclaration('const', constants));
    },
  },
});
