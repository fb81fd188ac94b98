import { addDays, addHours, startOfDay } from "date-fns"

export type DemoClock = ReturnType<typeof demoClock>

/** It starts eight days ago and keeps to working hours, whenever the demo is loaded. */
export function demoClock() {
  let aheadMs = 0
  const now = () => new Date(Date.now() + aheadMs)
  const moveOn = ({ days, toHour }: { days: number; toHour: number }) => {
    aheadMs = addHours(startOfDay(addDays(now(), days)), toHour).getTime() - Date.now()
  }

  moveOn({ days: -8, toHour: 9.7 })
  return { now, moveOn }
}
