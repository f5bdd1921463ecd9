const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications claims the push entitlement, but our notifications are all local. */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
