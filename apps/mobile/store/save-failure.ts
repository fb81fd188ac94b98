/** Each storage library words a full disk differently, and none of them for a person. */
export function explainSaveFailure(cause: unknown): never {
  throw new Error(
    "Could not save. The phone's storage may be full: free some space and try again.",
    { cause },
  )
}
