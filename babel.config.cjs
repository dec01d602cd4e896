/** Hermes cannot compile the `import()` in Kysely's file-based migrations, which go unused here. */
const withoutKyselyFileImport = () => ({
  visitor: {
    Import(path, { filename }) {
      if (/kysely.*file-migration-provider/.test(filename)) {
        path.parentPath.replaceWithSourceString('Promise.reject()');
      }
    },
  },
});

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [withoutKyselyFileImport],
  };
};
