const app = require("@fixvouch/mobile/app.config")

module.exports = {
  ...app,
  platforms: [...app.platforms, "web"],
  web: { favicon: require.resolve("@fixvouch/mobile/assets/mark.png") },
}
