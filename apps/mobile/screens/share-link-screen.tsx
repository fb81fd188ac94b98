import { countOf, formatInstant } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { setStringAsync } from "expo-clipboard"
import { View } from "react-native"
import { QrCode } from "@/components/links/qr-code"
import { Banner, Button, IconButton, ScrollScreen, Text } from "@/components/ui"
import { Copy, KeyRound, Share2, X } from "@/components/ui/icons"
import { notify } from "@/lib/notify"
import { shareMessage } from "@/lib/share-message"
import type { ScreenProps } from "@/navigation/routes"

export function ShareLinkScreen({ navigation, route }: ScreenProps<"ShareLink">) {
  const { link, url, text, pin } = route.params
  const copy = useMutation({
    mutationFn: () => setStringAsync(url),
    onSuccess: () => notify.success("Link copied"),
  })

  return (
    <ScrollScreen
      title="Link ready"
      leading={<IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />}
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Copy link"
            icon={Copy}
            variant="secondary"
            className="flex-1"
            onPress={() => copy.mutate()}
          />
          <Button
            label="Share"
            icon={Share2}
            className="flex-1"
            onPress={() => shareMessage(text)}
          />
        </View>
      }
    >
      <View className="grow items-center justify-center gap-4 p-4">
        <View className="gap-1">
          <Text variant="heading" className="text-center">
            {link.contractorName}
          </Text>
          <Text className="text-center text-muted-foreground">
            {countOf(link.itemCount, "item")}, until {formatInstant(link.expiresAt)}
          </Text>
        </View>
        <QrCode url={url} />
        <Text variant="muted" className="max-w-72 text-center">
          Any phone's camera opens it. The contractor needs no app or account.
        </Text>
      </View>
      {link.hasPin && (
        <Banner
          icon={KeyRound}
          title={pin ? `PIN ${pin}` : "This link has a PIN"}
          message="It is not in the message, so tell the contractor another way."
          className="mx-4"
        />
      )}
    </ScrollScreen>
  )
}
