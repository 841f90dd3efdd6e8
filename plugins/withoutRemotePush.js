const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications and expo-widgets add the push entitlement, but every alert here is local. */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
