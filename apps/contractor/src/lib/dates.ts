// The domain's date helpers need date-fns, which is too heavy for this page.
const DAY = { day: "numeric", month: "short", year: "numeric" } as const
const dayFormat = new Intl.DateTimeFormat("en-GB", DAY)
const instantFormat = new Intl.DateTimeFormat("en-GB", {
  ...DAY,
  hour: "2-digit",
  minute: "2-digit",
})

export function formatDay(day: string): string {
  return dayFormat.format(new Date(`${day}T12:00:00`))
}

export function formatInstant(instant: string): string {
  return instantFormat.format(new Date(instant))
}

/** The calendar day where the phone is, as `YYYY-MM-DD`. */
export function today(): string {
  const now = new Date()
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10)
}
