const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Takes back what other plugins add unasked. Plugins run last to first, so it is listed first. */
module.exports = function withLeastPrivilege(config) {
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    delete mod.modResults.NSUbiquitousContainers;
    return mod;
  });
};
