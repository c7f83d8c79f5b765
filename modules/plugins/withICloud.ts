import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** Gives the app the iCloud container named after its bundle identifier. */
const withICloud: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plist) => {
    const containers = [`iCloud.${plist.ios?.bundleIdentifier}`];
    Object.assign(plist.modResults, {
      "com.apple.developer.icloud-container-identifiers": containers,
      "com.apple.developer.ubiquity-container-identifiers": containers,
      "com.apple.developer.icloud-services": ["CloudDocuments"],
      "com.apple.developer.icloud-container-environment": "Production",
    });
    return plist;
  });

export default withICloud;
