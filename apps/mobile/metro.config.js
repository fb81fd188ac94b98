const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

const config = getDefaultConfig(__dirname)

// All checkouts share one cache, and compiled files hold their own folder and the server's address.
config.cacheVersion = `${__dirname} ${process.env.EXPO_PUBLIC_API_URL}`

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./global.css",
  dtsFile: "./uniwind-types.d.ts",
})
