const { getDefaultConfig } = require("expo/metro-config")
const { createProxyMiddleware } = require("http-proxy-middleware")
const { withUniwindConfig } = require("uniwind/metro")

const config = getDefaultConfig(__dirname)

// All checkouts share one cache, and compiled files hold their own folder.
config.cacheVersion = __dirname

// The browser preview never opens expo-sqlite, but its web build must still resolve.
config.resolver.assetExts.push("wasm")

// The backend allows no other origin, so the preview calls its own and Metro passes that on.
const toBackend = createProxyMiddleware({
  pathFilter: ["/api", "/portal", "/link"],
  router: () => `http://127.0.0.1:${new URL(process.env.EXPO_PUBLIC_API_URL).port}`,
})
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  toBackend(request, response, () => metro(request, response, next))

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./global.css",
  dtsFile: "../apps/mobile/uniwind-types.d.ts",
})
