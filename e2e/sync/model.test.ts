import { expect, test } from "vitest"
import { runModel } from "./model/run-model"

test("three phones and a contractor lose nothing to lost requests, crashes and wrong clocks", async () => {
  await expect(runModel({ seed: 2027, runs: 20 })).resolves.toBeUndefined()
}, 600_000)
