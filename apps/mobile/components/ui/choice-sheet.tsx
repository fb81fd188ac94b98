import { foldText } from "@fixvouch/domain"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Button } from "./button"
import { CheckboxRow } from "./checkbox"
import { Icon } from "./icon"
import { Check } from "./icons"
import { ListRow } from "./list"
import { SearchField } from "./search-field"
import { Sheet, type SheetProps } from "./sheet"
import { Text } from "./text"

const SEARCH_FROM = 10
const MOST_SHOWN = 60

type ChoiceValue = string | number | null

export interface Choice<Value extends ChoiceValue> {
  value: Value
  label: string
  hint?: string | null
}

interface ChoiceSheetProps<Value extends ChoiceValue> extends Omit<SheetProps, "children"> {
  options: readonly Choice<Value>[]
  value?: Value
  onChange: (value: Value) => void
  /** Above the choices, such as a row that adds one. */
  children?: ReactNode
}

/** Picks one of a list, and closes. */
export function ChoiceSheet<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  children,
  ...sheet
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      {children}
      <Choices options={options}>
        {(option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.hint}
            trailing={<View className="w-5">{option.value === value && <Icon as={Check} />}</View>}
            onPress={() => {
              sheet.onClose()
              onChange(option.value)
            }}
          />
        )}
      </Choices>
    </Sheet>
  )
}

interface MultiChoiceSheetProps<Value extends ChoiceValue> extends Omit<SheetProps, "children"> {
  options: readonly Choice<Value>[]
  values: Value[]
  onChange: (values: Value[]) => void
}

/** Ticks any number of a list. Each tick counts at once. */
export function MultiChoiceSheet<Value extends ChoiceValue>({
  options,
  values,
  onChange,
  ...sheet
}: MultiChoiceSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      <Choices options={options}>
        {({ value, label, hint }) => (
          <CheckboxRow
            key={String(value)}
            title={label}
            subtitle={hint}
            checked={values.includes(value)}
            onChange={(checked) =>
              onChange(checked ? [...values, value] : values.filter((other) => other !== value))
            }
          />
        )}
      </Choices>
      <View className="flex-row gap-2 px-4 pt-3">
        <Button
          label="Clear"
          variant="secondary"
          className="flex-1"
          disabled={values.length === 0}
          onPress={() => onChange([])}
        />
        <Button label="Done" className="flex-1" onPress={() => sheet.onClose()} />
      </View>
    </Sheet>
  )
}

interface ChoicesProps<Value extends ChoiceValue> {
  options: readonly Choice<Value>[]
  children: (option: Choice<Value>) => ReactNode
}

/** A long list gets a search field, and draws only its first rows. */
function Choices<Value extends ChoiceValue>({ options, children }: ChoicesProps<Value>) {
  const [search, setSearch] = useState("")
  const words = foldText(search).split(/\s+/)
  const matches = options.filter(({ label, hint }) => {
    const text = foldText(`${label} ${hint ?? ""}`)
    return words.every((word) => text.includes(word))
  })
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <View className="px-4 py-2">
          <SearchField label="Search" value={search} onChangeText={setSearch} />
        </View>
      )}
      {matches.slice(0, MOST_SHOWN).map(children)}
      {matches.length === 0 && search !== "" && (
        <Text variant="muted" className="p-4">
          Nothing matches your search.
        </Text>
      )}
      {matches.length > MOST_SHOWN && (
        <Text variant="muted" className="p-4">
          Search to find the other {matches.length - MOST_SHOWN}.
        </Text>
      )}
    </>
  )
}
