import { withEntitlementsPlist } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-notifications asks for push, which the app does not use and a free Apple account cannot
 * sign. Plugins change a file in the reverse of their order in app.json, so this is listed first.
 */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPush;
