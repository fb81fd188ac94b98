import { type Upload, uploadTargetSchema } from "@fixvouch/api"
import { MAX_PHOTO_BYTES, PHOTO_SIZES } from "@fixvouch/domain"
import { z } from "zod"
import type { Context } from "../context"
import { type Exchange, readBytes } from "../http/body"
import { parseInput } from "../http/parse-input"
import type { Route } from "../http/route"
import { uploadThroughLink } from "../visits/uploads"
import { visitorOf } from "../visits/visitor"
import { noSuchPhoto, requireUploader, requireViewer } from "./access"
import { fileName } from "./files"
import { storeImage } from "./operations"

const photoAddress = z.object({ key: z.guid().toLowerCase(), size: z.enum(PHOTO_SIZES) })

async function upload(context: Context, exchange: Exchange): Promise<Upload> {
  const target = parseInput(uploadTargetSchema, exchange.request.query)
  const readFile = () => readBytes(exchange, MAX_PHOTO_BYTES)
  if ("linkId" in target) return uploadThroughLink(visitorOf(context, exchange), target, readFile)

  const owner = await requireUploader(context, exchange, target)
  return storeImage(context, owner, await readFile())
}

export const mediaRoutes: Route[] = [
  {
    method: "post",
    path: "/media",
    async handle(context, exchange) {
      exchange.response.json(await upload(context, exchange))
    },
  },
  {
    method: "get",
    path: "/media/:key/:size",
    async handle(context, exchange) {
      const { key, size } = parseInput(photoAddress, exchange.request.params)
      await requireViewer(context, exchange, key)
      // A browser may keep the file, but has to ask before each use, as access can end.
      exchange.response.set("Cache-Control", "private, no-cache")
      await new Promise<void>((resolve, reject) =>
        exchange.response.sendFile(fileName(key, size), { root: context.mediaDir }, (error) =>
          error ? reject(noSuchPhoto()) : resolve(),
        ),
      )
    },
  },
]
