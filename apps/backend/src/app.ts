import { ApiError } from "@fixvouch/api"
import compression from "compression"
import cookieParser from "cookie-parser"
import express, { type Express } from "express"
import { noSniff } from "helmet"
import { pinoHttp } from "pino-http"
import type { Context } from "./context"
import { answerError } from "./http/answer-error"
import { contractorPage } from "./pages/contractor"
import { portalPages } from "./pages/portal"
import { ROUTES } from "./routes"

export function createApp(context: Context, trustedProxies: number): Express {
  const app = express()
  app.set("trust proxy", trustedProxies).disable("x-powered-by").disable("etag")
  app.use(requestLog(context), compression({ threshold: 256 }), cookieParser(), noSniff())

  app.get("/health", async (_request, response) => {
    await context.db.query("select 1")
    response.json({ ok: true })
  })

  for (const route of ROUTES) {
    app[route.method](`/api${route.path}`, (request, response) => {
      response.set("Cache-Control", "no-store")
      return route.handle(context, { request, response })
    })
  }

  app.use(contractorPage(), portalPages())
  app.use(() => {
    throw new ApiError("not_found", "There is nothing at this address.")
  })
  app.use(answerError)
  return app
}

/** Headers, queries and bodies can hold secrets, so none of them is logged. */
function requestLog({ log }: Context) {
  return pinoHttp({
    logger: log,
    serializers: {
      req: ({ method, url }: { method: string; url: string }) => ({
        method,
        path: url.split(/[?#]|%23/)[0],
      }),
      res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
    },
  })
}
