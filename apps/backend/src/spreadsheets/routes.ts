import { type Endpoint, endpoints } from "@fixvouch/api"
import { MAX_IMPORT_BYTES } from "@fixvouch/domain"
import type { z } from "zod"
import type { Caller } from "../context"
import { readJson, readQueryInput } from "../http/body"
import { withLargeBody } from "../http/large-body"
import { parseInput } from "../http/parse-input"
import type { Route } from "../http/route"
import { authenticate } from "../sign-in/sessions"
import { exportRegister } from "./export"
import { type ImportInput, importSpreadsheet, previewImport, requireImporter } from "./import"
import { inTurn } from "./limits"

export const spreadsheetRoutes: Route[] = [
  importRoute(endpoints.previewImport, previewImport),
  importRoute(endpoints.importSpreadsheet, importSpreadsheet),
  {
    method: endpoints.exportRegister.method,
    path: endpoints.exportRegister.path,
    async handle(context, exchange) {
      const caller = await authenticate(context, exchange)
      const sent = { ...(await readJson(exchange)), ...exchange.request.params }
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
      const caller = await authenticate(context, exchange)
      const parsed = parseInput(input, { ...readQueryInput(exchange), ...exchange.request.params })
      await requireImporter(caller, parsed.projectId)

      const body = { maxBytes: MAX_IMPORT_BYTES, inTurn }
      const answer = await withLargeBody(exchange, body, (file) => operation(caller, parsed, file))
      exchange.response.json(answer)
    },
  }
}
