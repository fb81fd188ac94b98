import type { Endpoint } from "@fixvouch/api"
import type { z } from "zod"
import type { Caller, Context } from "../context"
import { authenticate } from "../sign-in/sessions"
import { type Exchange, readJson } from "./body"
import { withPackedJson } from "./packed-json"
import { parseInput } from "./parse-input"

/** A route under `/api`. */
export interface Route {
  method: Endpoint["method"]
  path: string
  handle(context: Context, exchange: Exchange): Promise<void>
}

/** The answer for an operation that has nothing to report. */
const DONE = { ok: true } as const

type Operation<Who, Input extends z.ZodType, Output extends z.ZodType> = (
  who: Who,
  input: z.output<Input>,
  exchange: Exchange,
) => Promise<z.output<Output> extends typeof DONE ? void : z.output<Output>>

/** Makes routes that find out who calls, then parse the input, run one operation and answer. */
export function routeFor<Who>(identify: (context: Context, exchange: Exchange) => Promise<Who>) {
  return <Input extends z.ZodType, Output extends z.ZodType>(
    { method, path, input, gzip }: Endpoint<Input, Output>,
    operation: NoInfer<Operation<Who, Input, Output>>,
  ): Route => ({
    method,
    path,
    async handle(context, exchange) {
      const { request, response } = exchange
      const who = await identify(context, exchange)
      const run = async (sent: object) =>
        (await operation(who, parseInput(input, { ...sent, ...request.params }), exchange)) ?? DONE

      if (method === "get" || method === "delete") response.json(await run(request.query))
      else if (gzip) response.json(await withPackedJson(exchange, run))
      else response.json(await run(await readJson(exchange)))
    },
  })
}

export const publicRoute = routeFor(async (context) => context)
export const userRoute = routeFor<Caller>(authenticate)
