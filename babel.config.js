module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run the map's `import()`.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
