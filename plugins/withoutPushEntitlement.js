const { withEntitlementsPlist } = require('expo/config-plugins');

/** The reminder is a local notification, which needs no push entitlement. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
