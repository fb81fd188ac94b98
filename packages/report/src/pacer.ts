const SLICE_MS = 40

interface Listener {
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

/**
 * Returns the function to await after each of `steps` pieces of work. Every so often it reports
 * progress and lets the screen draw and take a press. It throws once the work is cancelled.
 */
export function createPacer(steps: number, { onProgress, signal }: Listener) {
  let done = 0
  let sliceStart = Date.now()

  return async (stepsTaken = 1): Promise<void> => {
    done += stepsTaken
    if (Date.now() - sliceStart >= SLICE_MS) {
      // One more step is the saving of the file.
      onProgress?.(done / (steps + 1))
      await new Promise((resolve) => setTimeout(resolve))
      sliceStart = Date.now()
    }
    if (signal?.aborted) throw new Error("The report was cancelled.")
  }
}
