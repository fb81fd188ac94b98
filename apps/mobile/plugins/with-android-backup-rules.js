const { cp } = require("node:fs/promises")
const path = require("node:path")
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins")

async function copyRules(config) {
  const target = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml")
  await cp(path.join(__dirname, "backup-rules"), target, { recursive: true })
  return config
}

function nameRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    "android:fullBackupContent": "@xml/full_backup_content",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  })
  return config
}

/** Replaces expo-secure-store's backup rules, which leave out every database and photo. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ["android", copyRules]), nameRules)
