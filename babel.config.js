module.exports = (api) => {
  // A browser has no UI thread to send worklets to, so their copies as text are left out.
  const web = api.caller((caller) => caller?.platform === 'web');
  const worklets = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };
  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    plugins: web ? [['react-native-worklets/plugin', worklets]] : [],
    // Jest cannot run `import()`.
    env: { test: { plugins: ['dynamic-import-node'] } },
  };
};
