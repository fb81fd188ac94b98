// Ends `npm run build`: by their source maps, the exported bundles hold no stand-in and no test.
import assert from "node:assert/strict"
import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

const UNSHIPPED = /^\/(dev|e2e|bench|(apps|packages)\/[^/]+\/tests)\//

for (const platform of ["ios", "android"]) {
  const folder = path.join(import.meta.dirname, "dist/_expo/static/js", platform)
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), "utf8")).sources)

  assert.ok(sources.includes("/apps/mobile/index.ts"), `No ${platform} map names the app's entry.`)
  const strays = sources.filter((source) => UNSHIPPED.test(source))
  assert.equal(strays.length, 0, `The ${platform} bundle holds ${strays.join(", ")}.`)
}
