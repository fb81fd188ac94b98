import { fileURLToPath } from "node:url"
import { portalPath } from "@fixvouch/api"
import express, { Router } from "express"
import { pageHeaders } from "./page-headers"

const root = fileURLToPath(new URL("../../../portal/dist", import.meta.url))
const SOURCES = { scriptSrc: ["'self'"], styleSrc: ["'self'"], fontSrc: ["'self'"] }

export function portalPages(): Router {
  const router = Router()
  router.get("/", (_request, response) => response.redirect(portalPath()))
  router.use("/portal", pageHeaders(SOURCES))
  router.use("/portal/assets", express.static(`${root}/assets`, { immutable: true, maxAge: "1y" }))
  router.get(/^\/portal(?!\/assets\/)(\/|$)/, (_request, response) =>
    response.sendFile("index.html", { root }),
  )
  return router
}
