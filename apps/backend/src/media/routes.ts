import { type Upload, uploadTargetSchema } from "@fixvouch/api"
import { PHOTO_SIZES } from "@fixvouch/domain"
import { z } from "zod"
import type { Context } from "../context"
import type { Exchange } from "../http/body"
import { parseInput } from "../http/parse-input"
import type { Route } from "../http/route"
import { uploadThroughLink } from "../visits/uploads"
import { visitorOf } from "../visits/visitor"
import { noSuchPhoto, requireUploader, requireViewer } from "./access"
import { fileName } from "./files"
import { readImage } from "./images"
import { storeImage } from "./operations"

const photoAddress = z.object({ key: z.guid().toLowerCase(), size: z.enum(PHOTO_SIZES) })

async function upload(context: Context, exchange: Exchange): Promise<Upload> {
  const target = parseInput(uploadTargetSchema, exchange.request.query)
  if ("linkId" in target) {
    return uploadThroughLink(visitorOf(context, exchange), target, () => readImage(exchange))
  }
  const owner = await requireUploader(context, exchange, target)
  return storeImage(context, owner, await readImage(exchange))
}

async function download(context: Context, exchange: Exchange): Promise<void> {
  const { key, size } = parseInput(photoAddress, exchange.request.params)
  await requireViewer(context, exchange, key)

  // A browser may keep the file, but has to ask before each use, as access can end.
  const options = { root: context.mediaDir, headers: { "Cache-Control": "private, no-cache" } }
  const error = await new Promise<NodeJS.ErrnoException | undefined>((resolve) =>
    exchange.response.sendFile(fileName(key, size), options, resolve),
  )
  if (error?.code === "ENOENT") throw noSuchPhoto()
  if (error && !exchange.request.socket.destroyed) throw error
}

export const mediaRoutes: Route[] = [
  {
    method: "post",
    path: "/media",
    async handle(context, exchange) {
      exchange.response.json(await upload(context, exchange))
    },
  },
  { method: "get", path: "/media/:key/:size", handle: download },
]
