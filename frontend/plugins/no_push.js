const { withEntitlementsPlist } = require("expo/config-plugins");

/** Every notification is local, but expo-notifications always asks for push. List this before that plugin. */
module.exports = function withNoPush(config) {
    return withEntitlementsPlist(config, (mod) => {
        delete mod.modResults["aps-environment"];
        return mod;
    });
};
