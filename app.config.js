const PAGE = '#0C1124';
const LANTERN = '#F6A94A';
const APP_ID = process.env.LAMPION_APP_ID ?? 'fr.lampion.app';

const webHost = /^https:\/\/([^/]+)/.exec(process.env.EXPO_PUBLIC_WEB_URL ?? '')?.[1];

const PERMISSION_TEXTS = {
  fr: {
    NSCameraUsageDescription: 'Lampion utilise l’appareil photo pour scanner les billets et vérifier votre identité.',
    NSPhotoLibraryUsageDescription:
      'Lampion accède aux photos que vous choisissez pour un profil, un événement ou un message.',
    NSLocationWhenInUseUsageDescription: 'Lampion utilise votre position pour trouver des événements autour de vous.',
    NSMotionUsageDescription: 'Lampion ne lit pas vos données de mouvement et ne vous les demandera pas.',
    NSCalendarsUsageDescription: 'Lampion ajoute à votre agenda les événements que vous choisissez.',
    NSCalendarsFullAccessUsageDescription: 'Lampion ajoute à votre agenda les événements que vous choisissez.',
  },
  en: {
    NSCameraUsageDescription: 'Lampion uses the camera to scan tickets and to verify your identity.',
    NSPhotoLibraryUsageDescription: 'Lampion reads the photos that you pick for a profile, an event or a message.',
    NSLocationWhenInUseUsageDescription: 'Lampion uses your position to find events around you.',
    NSMotionUsageDescription: 'Lampion does not read your motion data and will not ask for it.',
    NSCalendarsUsageDescription: 'Lampion adds the events that you choose to your calendar.',
    NSCalendarsFullAccessUsageDescription: 'Lampion adds the events that you choose to your calendar.',
  },
};

const cameraOnly = { cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription, microphonePermission: false };

export default {
  name: 'Lampion',
  slug: 'lampion',
  scheme: 'lampion',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/brand/icon.png',
  locales: { fr: { ios: PERMISSION_TEXTS.fr }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: webHost && [`applinks:${webHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // The session and the tickets must not travel to another phone in a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: PAGE,
    },
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9, the image picker takes no photo without it.
    blockedPermissions: [
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'WRITE_SETTINGS',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
    ].map((name) => `android.permission.${name}`),
    intentFilters: webHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: ['/i/', '/e/', '/tickets'].map((pathPrefix) => ({ scheme: 'https', host: webHost, pathPrefix })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png', themeColor: PAGE, lang: 'fr' },
  plugins: [
    ['expo-splash-screen', { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: PAGE }],
    ['expo-camera', { ...cameraOnly, recordAudioAndroid: false }],
    ['expo-image-picker', { ...cameraOnly, photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links CoreMotion, so App Store Connect rejects a build without this string (ITMS-90683).
        motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
      },
    ],
    [
      'expo-calendar',
      { calendarPermission: PERMISSION_TEXTS.en.NSCalendarsUsageDescription, remindersPermission: false },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: LANTERN }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
    'expo-font',
    'expo-web-browser',
    // Uploads source maps, which fails a build that has no Sentry project.
    ...(process.env.SENTRY_PROJECT ? ['@sentry/react-native'] : []),
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID }, lacksAndroidMapsKey: !process.env.ANDROID_MAPS_KEY },
};
