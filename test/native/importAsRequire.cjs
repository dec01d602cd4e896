/** A Babel plugin for Jest, which has no `import()`. On a phone Metro makes it a `require` too. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${source}))`
      );
    },
  },
});
