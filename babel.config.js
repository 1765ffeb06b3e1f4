// Testing Library registers its hooks on import, which Jest does not allow inside a test.
const isLazyImport = (moduleName) => moduleName !== '@testing-library/react-native';

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest loads every module again for each test file. With lazy imports, it loads only those that run.
    test: { presets: [['babel-preset-expo', { lazyImports: isLazyImport }]] },
  },
};
