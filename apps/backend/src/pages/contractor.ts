import { hash } from "node:crypto"
import { readFile } from "node:fs/promises"
import { fileURLToPath } from "node:url"
import { Router } from "express"
import { pageHeaders } from "./page-headers"

const file = fileURLToPath(new URL("../../../contractor/dist/index.html", import.meta.url))

/** The same file for every link, so a chat app's preview learns nothing and opens nothing. */
export function contractorPage(): Router {
  return Router().get("/link", async (request, response) => {
    const html = await readFile(file, "utf8")
    // The build packs it tighter than there is time for during a request.
    const packed = request.acceptsEncodings("br") && (await readFile(`${file}.br`))
    if (packed) response.set("Content-Encoding", "br")
    response.type("html").set({ "Cache-Control": "no-cache", ETag: `W/"${hash("sha256", html)}"` })

    const sources = { scriptSrc: hashesOf(html, "script"), styleSrc: hashesOf(html, "style") }
    pageHeaders(sources)(request, response, () => response.send(packed || html))
  })
}

/** The page's script and style are inside it, so its policy names them by their hashes. */
function hashesOf(html: string, tag: "script" | "style"): string[] {
  const elements = html.matchAll(new RegExp(`<${tag}[^>]*>(.*?)</${tag}>`, "gs"))
  return [...elements].map(([, source = ""]) => `'sha256-${hash("sha256", source, "base64")}'`)
}
