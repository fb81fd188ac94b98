import { dayOf } from "@fixvouch/domain"
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { parseISO } from "date-fns"
import { useState } from "react"
import { Platform, View } from "react-native"
import { Button, ListRow } from "@/components/ui"
import { CalendarDays } from "@/components/ui/icons"
import type { DayPickerProps } from "./services"

// Android's own range. iOS has none, and would offer years that a due date cannot have.
const RANGE = { minimumDate: new Date(1900, 0, 1), maximumDate: new Date(2100, 11, 31) }

/** Android's picker is a dialog. That of iOS is a view, which reports only changes. */
export function PhoneDayPicker({ initialDay, onPick }: DayPickerProps) {
  const [shown, setShown] = useState<Date>()

  function open() {
    const value = parseISO(initialDay)
    if (Platform.OS === "ios") return setShown(value)
    DateTimePickerAndroid.open({ ...RANGE, value, onValueChange: (_, date) => onPick(dayOf(date)) })
  }

  if (!shown) return <ListRow icon={CalendarDays} title="Pick a date" onPress={open} />
  return (
    <View className="gap-2 px-4 pb-4">
      <DateTimePicker
        {...RANGE}
        testID="calendar"
        display="inline"
        value={shown}
        onValueChange={(_, date) => setShown(date)}
        style={{ alignSelf: "center" }}
      />
      <Button label="Done" onPress={() => onPick(dayOf(shown))} />
    </View>
  )
}
