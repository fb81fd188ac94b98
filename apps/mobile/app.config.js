const { version } = require("./package.json")

const APP_ID = "com.fixvouch.app"
const CAMERA_PERMISSION = "FixVouch uses the camera to photograph defects and finished work."
const PHOTOS_PERMISSION = "FixVouch adds the photos that you choose to your punch list items."

// Resolved here, so that a config in another folder can extend this one.
const adaptiveIcon = require.resolve("./assets/adaptive-icon.png")

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "FixVouch",
  slug: "fixvouch",
  scheme: "fixvouch",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: require.resolve("./assets/icon.png"),
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // Otherwise a phone restored from a backup has the guest's photos but not her projects.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: adaptiveIcon,
      monochromeImage: adaptiveIcon,
      backgroundColor: "#171717",
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    // Without scenes, an app built with Xcode 27 stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: require.resolve("./assets/mark.png"),
        imageWidth: 112,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#121212" },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: PHOTOS_PERMISSION,
        // `false` here would take Android's camera permission from expo-camera too.
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    "@react-native-community/datetimepicker",
    require.resolve("./plugins/with-android-backup-rules"),
    require.resolve("./plugins/with-async-storage-size"),
  ],
}
