const { withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB unless told otherwise. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = mod.modResults.filter((line) => line.key !== key);
    mod.modResults = [...others, { type: 'property', key, value: '20' }];
    return mod;
  });
