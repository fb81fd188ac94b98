import { useNavigation } from "@react-navigation/native"
import { View } from "react-native"
import { Avatar, Banner, Button, Intro, Text } from "@/components/ui"
import { UserRound } from "@/components/ui/icons"
import { useSyncState } from "@/hooks/use-session"

/** Who is signed in, or the way to sign in. */
export function Profile() {
  const navigation = useNavigation()
  const sync = useSyncState()
  const signIn = { label: "Sign in", onPress: () => navigation.navigate("SignIn") }

  if (!sync) {
    return (
      <View className="gap-4 px-4 pt-4 pb-2">
        <Intro
          icon={UserRound}
          title="You are a guest"
          message="Your projects are on this phone only. With a free account you can send links and work on any device."
        />
        <Button {...signIn} />
      </View>
    )
  }

  const { displayName, email } = sync.account
  return (
    <View className="gap-4 px-4 pt-2">
      <View className="items-center">
        <Avatar name={displayName ?? email} large />
        <Text variant="heading" className="mt-2 max-w-full text-center">
          {displayName ?? email}
        </Text>
        {displayName ? (
          <Text variant="muted" className="max-w-full text-center">
            {email}
          </Text>
        ) : null}
      </View>
      {sync.problem?.code === "signed_out" && (
        <Banner
          tone="warning"
          title="Your session has ended"
          message="Your work is safe on this phone."
          action={signIn}
        />
      )}
    </View>
  )
}
