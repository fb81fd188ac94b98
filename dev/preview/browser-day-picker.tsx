import { itemInput } from "@fixvouch/domain"
import { useState } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui"
import type { DayPickerProps } from "@/services/services"

/** The phone's date picker draws nothing in a browser. */
export function BrowserDayPicker({ initialDay, onPick }: DayPickerProps) {
  const [day, setDay] = useState(initialDay)
  return (
    <View className="flex-row gap-2 px-4 pt-1 pb-3">
      <input
        type="date"
        aria-label="Pick a date"
        value={day}
        onChange={(event) => setDay(event.target.value)}
        className="flex-1 rounded-lg border border-input px-3 font-sans text-foreground dark:scheme-dark"
      />
      <Button
        label="Done"
        disabled={!itemInput.shape.dueDate.safeParse(day).success}
        onPress={() => onPick(day)}
      />
    </View>
  )
}
