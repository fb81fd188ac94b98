import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { IconButton } from "./button"
import { ArrowLeft } from "./icons"
import { Text } from "./text"

export interface HeaderProps {
  title: string
  subtitle?: string | null
  /** Takes the place of the back arrow. */
  leading?: ReactNode
  /** One icon button, on the right. */
  action?: ReactNode
}

export function Header({ title, subtitle, leading, action }: HeaderProps) {
  const navigation = useNavigation()
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1">
      {leading ?? <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />}
      <View className="flex-1">
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="text-center leading-6 font-bold"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-12">{action}</View>
    </View>
  )
}
