const englishTexts = require('./locales/native/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'com.katovolt.field';
const BACKGROUND_COLOR = '#09091A';
const BRAND_COLOR = '#7B2FBE';
const DARK_ACCENT_COLOR = '#C9A8F0';

// The stores need a higher number for each upload.
const BUILD_NUMBER = 1;

module.exports = {
    name: 'Katovolt',
    slug: 'katovolt',
    scheme: 'katovolt',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    locales: { en: './locales/native/en.json', tr: './locales/native/tr.json' },
    extra: { apiUrl: process.env.KATOVOLT_API_URL },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: String(BUILD_NUMBER),
        supportsTablet: true,
        // An iPad app that allows multitasking cannot lock its orientation.
        requireFullScreen: true,
        googleServicesFile: process.env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist',
        infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: BUILD_NUMBER,
        googleServicesFile: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon-foreground.png',
            backgroundImage: './assets/adaptive-icon-background.png',
            // The foreground is one colour on transparency, which is what a themed icon needs.
            monochromeImage: './assets/adaptive-icon-foreground.png',
        },
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        'expo-router',
        '@react-native-firebase/app',
        '@react-native-firebase/crashlytics',
        [
            'expo-build-properties',
            {
                android: { usesCleartextTraffic: false },
                // Firebase needs frameworks, and Xcode 27 needs the scene life cycle.
                ios: { useFrameworks: 'dynamic', enableSceneSupport: true },
            },
        ],
        [
            'react-native-ble-plx',
            { neverForLocation: true, bluetoothAlwaysPermission: englishTexts.ios.NSBluetoothAlwaysUsageDescription },
        ],
        ['expo-localization', { supportedLocales: ['en', 'tr'] }],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        [
            'expo-splash-screen',
            { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
        ],
        [
            '@react-native-community/datetimepicker',
            { android: { datePicker: { colorAccent: { light: BRAND_COLOR, dark: DARK_ACCENT_COLOR } } } },
        ],
        ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
        './plugins/withDataExtractionDisabled',
        './plugins/withHttpsApiUrl',
    ],
};
