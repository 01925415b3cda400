import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

/**
 * Removes permissions from Android release builds, including those that libraries merge in.
 * `android.blockedPermissions` applies to debug builds too, which need the network for Metro.
 */
const withReleaseBlockedPermissions: ConfigPlugin<{ permissions: string[] }> = (
  config,
  { permissions },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src/release/AndroidManifest.xml',
        ),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': permissions.map((permission) => ({
              $: { 'android:name': permission, 'tools:node': 'remove' },
            })),
          },
        },
      });
      return modConfig;
    },
  ]);

export default withReleaseBlockedPermissions;
