import { defineConfig } from "vite"
import { compression } from "vite-plugin-compression2"
import { viteSingleFile } from "vite-plugin-singlefile"

export default defineConfig({
  // On a weak signal a round trip costs more than the whole script, so the page is one file.
  plugins: [viteSingleFile(), compression({ algorithms: ["brotliCompress"] })],
  // The first versions that draw a photo upright on a canvas.
  build: { target: ["chrome81", "ios13.4"], modulePreload: false },
  css: {
    postcss: {
      plugins: [
        {
          // The theme is written for Tailwind. Browsers have no `@variant`, and old ones no `@layer`.
          postcssPlugin: "plain-theme",
          AtRule: {
            layer: (rule) => void rule.replaceWith(rule.nodes ?? []),
            variant(rule) {
              if (rule.params === "light") rule.replaceWith(rule.nodes ?? [])
              else rule.assign({ name: "media", params: "screen and (prefers-color-scheme: dark)" })
            },
          },
        },
      ],
    },
  },
})
