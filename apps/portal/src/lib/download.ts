const KEPT_MS = 60_000

export function download(file: Blob, name: string): void {
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement("a"), { href, download: name }).click()
  // Safari reads the file some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS)
}
