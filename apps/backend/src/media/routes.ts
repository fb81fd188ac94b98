import { uploadTargetSchema } from "@fixvouch/api"
import { MAX_PHOTO_BYTES, PHOTO_SIZES } from "@fixvouch/domain"
import { z } from "zod"
import { readBytes } from "../http/body"
import { parseInput } from "../http/parse-input"
import type { Route } from "../http/route"
import { noSuchPhoto, requireUploader, requireViewer } from "./access"
import { fileName } from "./files"
import { storeImage } from "./operations"

const photoAddress = z.object({ key: z.guid().toLowerCase(), size: z.enum(PHOTO_SIZES) })

export const mediaRoutes: Route[] = [
  {
    method: "post",
    path: "/media",
    async handle(context, exchange) {
      const target = parseInput(uploadTargetSchema, exchange.request.query)
      const owner = await requireUploader(context, exchange, target)
      const bytes = await readBytes(exchange, MAX_PHOTO_BYTES)
      exchange.response.json(await storeImage(context, owner, bytes))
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
