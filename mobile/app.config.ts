// JSON, since Expo's loader compiles no TypeScript that this file imports.
import phoneApp from '@debei/core/links/phone-app.json';
import type { ExpoConfig } from 'expo/config';

const ACCENT = '#AD4B14';
const GROUND = { light: '#F7F0E2', dark: '#1C1C1C' };
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const english = {
  location: 'Debei uses your location to show events and places near you. It is never stored.',
  camera: 'Debei uses the camera to scan a friend’s QR code.',
  photos: 'Debei uses the photo you pick for your profile, an event or a place.',
  calendar: 'Debei adds the event you choose to your calendar. It reads none of your entries.',
  reminders: 'Debei does not read or change your reminders.',
  motion: 'Debei does not read your motion data. Your location is enough to show what is near.',
};

const german: typeof english = {
  location:
    'Debei zeigt dir mit deinem Standort Events und Orte in deiner Nähe. Er wird nie gespeichert.',
  camera: 'Debei nutzt die Kamera, um die QR-Codes deiner Freunde zu scannen.',
  photos: 'Debei nutzt das Foto, das du auswählst, für dein Profil, ein Event oder einen Ort.',
  calendar: 'Debei trägt das gewählte Event in deinen Kalender ein und liest keine Termine.',
  reminders: 'Debei liest und ändert deine Erinnerungen nicht.',
  motion: 'Debei liest keine Bewegungsdaten. Für Events in deiner Nähe genügt dein Standort.',
};

const usageDescriptions = (texts: typeof english): Record<string, string> => ({
  NSLocationWhenInUseUsageDescription: texts.location,
  NSCameraUsageDescription: texts.camera,
  NSPhotoLibraryUsageDescription: texts.photos,
  NSCalendarsUsageDescription: texts.calendar,
  // Never asked for. The libraries link these APIs, and Apple refuses an upload without their texts.
  NSCalendarsFullAccessUsageDescription: texts.calendar,
  NSRemindersUsageDescription: texts.reminders,
  NSRemindersFullAccessUsageDescription: texts.reminders,
  NSMotionUsageDescription: texts.motion,
});

const permissionTexts = { en: usageDescriptions(english), de: usageDescriptions(german) };

/** Expo's CLI sets NODE_ENV to "production" whenever it bundles for release. */
function readServerAddress(): URL | undefined {
  const setting = process.env.EXPO_PUBLIC_API_URL;
  if (!setting) return undefined;
  const url = URL.canParse(setting) ? new URL(setting) : undefined;
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http(s) address with no path: ${setting}`);
  }
  const isEncrypted = url.protocol === 'https:' || LOOPBACK.test(url.hostname);
  if (process.env.NODE_ENV === 'production' && !isEncrypted) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build: ${setting}`);
  }
  return url;
}

export default function appConfig(): ExpoConfig {
  const server = readServerAddress();
  // The platforms verify app links over https only.
  const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];

  return {
    name: 'Debei',
    slug: 'debei',
    scheme: 'debei',
    version: '2.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: { ios: permissionTexts.en }, de: { ios: permissionTexts.de } },
    ios: {
      bundleIdentifier: phoneApp.id,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        ...permissionTexts.en,
      },
    },
    android: {
      package: phoneApp.id,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT },
      // The offline cache holds private events and chats.
      allowBackup: false,
      googleServicesFile: process.env.ANDROID_GOOGLE_SERVICES_FILE,
      // The template and libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.READ_CALENDAR',
        'android.permission.WRITE_CALENDAR',
      ],
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: phoneApp.linkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    },
    extra: { hasAndroidMapsKey: Boolean(process.env.ANDROID_MAPS_API_KEY) },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
      // Built with Xcode 27, an app without scenes does not launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      './plugins/withReleaseSigning.ts',
      ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: GROUND.light,
          dark: { backgroundColor: GROUND.dark },
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
        },
      ],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: ACCENT, defaultChannel: 'default' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    ],
  };
}
