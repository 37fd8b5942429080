/** A Babel plugin that compiles `import()` to `require`, because Jest runs modules as CommonJS. */
module.exports = ({template}) => ({
  visitor: {
    Import({parentPath}) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve(require(${source})).then(
          exports => (exports.__esModule ? exports : {...exports, default: exports}),
        )`,
      );
    },
  },
});
