import assert from "node:assert/strict"
import fc from "fast-check"
import { checkOutcome, settleDown } from "./outcome"
import { play, stepArbitrary } from "./steps"
import { createWorld, startStage } from "./world"

/** Plays random stories against the real backend. It throws the first one that goes wrong. */
export async function runModel({ seed, runs }: { seed: number; runs: number }): Promise<void> {
  const stage = await startStage()
  const story = fc.array(stepArbitrary, { maxLength: 60, size: "max" })
  const nothingIsLost = fc.asyncProperty(story, async (steps) => {
    const world = await createWorld(stage)
    for (const step of steps) await play(world, step)
    await settleDown(world)
    await checkOutcome(world)
    const errors = stage.server.logLines.splice(0).filter((line) => line.includes('"level":50'))
    assert.deepEqual(errors, [])
  })
  await fc
    .assert(nothingIsLost, { seed, numRuns: runs, endOnFailure: true })
    .finally(() => stage.server.stop())
}
