const { version } = require('./package.json');
const privacyManifests = require('./privacyManifest');

const BRAND_COLOR = '#14553A';
const BUNDLE_IDENTIFIER = 'org.steadycpr.app';
const MOTION_PERMISSION = 'Steady CPR uses the motion sensor to count chest compressions in “Phone on chest” mode.';
const LOCATION_PERMISSION = 'Steady CPR uses your rough location to show the local emergency numbers. It never leaves this phone.';

module.exports = {
  name: 'Steady CPR',
  slug: 'steady-cpr',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    // The app's only encryption is the system's own HTTPS and keychain.
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    privacyManifests,
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without this permission, Android 12 and later deliver accelerometer samples at about 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    // The iOS 27 SDK requires the scene life cycle, which Expo's template adopts only from SDK 58.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PERMISSION,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: MOTION_PERMISSION }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
  ],
};
