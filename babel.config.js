module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  env: {
    // Jest runs CommonJS modules, which cannot evaluate `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
