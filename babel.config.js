module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  env: {
    // Metro implements require.context; Jest does not.
    test: { plugins: ['require-context-hook'] },
  },
};
