// Dates as the domain writes them. Its date-fns is too heavy for this page, and starting Intl's
// formatter holds up the first rows on an old phone.
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"]

export function twoDigits(number: number): string {
  return String(number).padStart(2, "0")
}

/** The calendar day that a moment falls on where the phone is, as `YYYY-MM-DD`. */
function dayOf(moment: Date): string {
  return [moment.getFullYear(), moment.getMonth() + 1, moment.getDate()].map(twoDigits).join("-")
}

export function today(): string {
  return dayOf(new Date())
}

export function formatDay(day: string): string {
  const [year, month = 1, date] = day.split("-").map(Number)
  return `${date} ${MONTHS[month - 1]} ${year}`
}

export function formatInstant(instant: string): string {
  const moment = new Date(instant)
  const time = [moment.getHours(), moment.getMinutes()].map(twoDigits).join(":")
  return `${formatDay(dayOf(moment))}, ${time}`
}
