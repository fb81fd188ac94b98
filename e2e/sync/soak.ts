// npm run soak -- --runs 1000 [--seed N]
import { randomInt } from "node:crypto"
import { parseArgs } from "node:util"
import { z } from "zod"
import { runModel } from "./model/run-model"

const { values } = parseArgs({ options: { runs: { type: "string" }, seed: { type: "string" } } })
const { runs, seed } = z
  .object({
    runs: z.coerce.number().int().positive().default(100),
    seed: z.coerce
      .number()
      .int()
      .default(randomInt(2 ** 31)),
  })
  .parse(values)

console.log(`Playing ${runs} stories from seed ${seed}…`)
await runModel({ seed, runs })
console.log(`${runs} passed, 0 failed`)
