const icons = require("@mdi/js");

/** Babel plugin: turns imports from @mdi/js into constants, so only the used paths are bundled. */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== "@mdi/js") return;
      for (const { imported, local } of path.node.specifiers) {
        const drawing = icons[imported?.name];
        if (!drawing) throw path.buildCodeFrameError(`@mdi/js has no icon ${local.name}`);
        for (const use of path.scope.getBinding(local.name).referencePaths) {
          use.replaceWith(types.stringLiteral(drawing));
        }
      }
      path.remove();
    },
  },
});
