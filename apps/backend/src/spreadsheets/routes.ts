import { ApiError, type Endpoint, endpoints } from "@fixvouch/api"
import { MAX_IMPORT_BYTES } from "@fixvouch/domain"
import type { z } from "zod"
import type { Caller } from "../context"
import { readBytes, readJson } from "../http/body"
import { parseInput } from "../http/parse-input"
import type { Route } from "../http/route"
import { authenticate } from "../sign-in/sessions"
import { exportRegister } from "./export"
import { type ImportInput, importSpreadsheet, previewImport, requireImporter } from "./import"

export const spreadsheetRoutes: Route[] = [
  importRoute(endpoints.previewImport, previewImport),
  importRoute(endpoints.importSpreadsheet, importSpreadsheet),
  {
    method: endpoints.exportRegister.method,
    path: endpoints.exportRegister.path,
    async handle(context, exchange) {
      const caller = await authenticate(context, exchange)
      const sent = Object.assign({}, await readJson(exchange), exchange.request.params)
      const file = await exportRegister(caller, parseInput(endpoints.exportRegister.input, sent))
      exchange.response.attachment(file.name).send(file.bytes)
    },
  },
]

function importRoute<Output extends z.ZodType>(
  { method, path, input }: Endpoint<z.ZodType<ImportInput>, Output>,
  operation: (caller: Caller, input: ImportInput, file: Buffer) => Promise<z.output<Output>>,
): Route {
  return {
    method,
    path,
    async handle(context, exchange) {
      const { query, params } = exchange.request
      const caller = await authenticate(context, exchange)
      const parsed = parseInput(input, Object.assign({}, readQueryJson(query.input), params))
      await requireImporter(caller, parsed.projectId)
      const file = await readBytes(exchange, MAX_IMPORT_BYTES)
      exchange.response.json(await operation(caller, parsed, file))
    },
  }
}

function readQueryJson(text: unknown): unknown {
  try {
    return typeof text === "string" ? JSON.parse(text) : {}
  } catch {
    throw new ApiError("invalid", "The query's input is not valid JSON.")
  }
}
