/** Does `work` while a request is on its way. If either fails, it still waits for the other. */
export async function meanwhile<Answer, Result>(
  request: Promise<Answer>,
  work: () => Promise<Result>,
): Promise<[Answer, Result]> {
  // A request leaves only once the thread is free. Android stops timers in the background, so the
  // answer starts the work too.
  const hasLeft = Promise.race([new Promise((resolve) => setTimeout(resolve, 0)), request])
  const working = hasLeft.then(work, work)
  await Promise.allSettled([request, working])
  const result = await working
  return [await request, result]
}
