import { View } from "react-native"
import { IconButton } from "./button"
import { Icon } from "./icon"
import { Search, X } from "./icons"
import { Input } from "./input"

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <View className="flex-row items-center rounded-lg bg-muted pl-3">
      <Icon as={Search} className="text-muted-foreground" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-w-0 flex-1 px-2"
      />
      {value ? <IconButton icon={X} label="Clear search" onPress={() => onChangeText("")} /> : null}
    </View>
  )
}
