import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

// Gradle reads the settings as it builds, so no password is written into the project.
const RELEASE_SIGNING = `
android {
    def ownKeystore = System.getenv('ANDROID_KEYSTORE')
    if (ownKeystore) {
        signingConfigs {
            release {
                storeFile file(ownKeystore)
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS') ?: 'upload'
                keyPassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.findByName('release')
}
`;

/** Signs a release with our own key or not at all. Expo's template uses a key that everyone has. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradle) => {
    const { modResults } = gradle;
    if (!modResults.contents.includes(RELEASE_SIGNING)) modResults.contents += RELEASE_SIGNING;
    return gradle;
  });

export default withReleaseSigning;
