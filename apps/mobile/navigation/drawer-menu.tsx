import { countOf } from "@fixvouch/domain"
import type { DrawerContentComponentProps } from "@react-navigation/drawer"
import { Image } from "expo-image"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Avatar, Badge, Button, ListRow, Text } from "@/components/ui"
import { Building2, FolderOpen, RefreshCw, Settings } from "@/components/ui/icons"
import { useAccount } from "@/hooks/use-session"
import type { Routes } from "./routes"

const DESTINATIONS = [
  { screen: "Projects", icon: FolderOpen },
  { screen: "Company", icon: Building2 },
  { screen: "Sync", icon: RefreshCw },
  { screen: "Settings", icon: Settings },
] as const

export function DrawerMenu({ navigation }: Pick<DrawerContentComponentProps, "navigation">) {
  const { top, bottom } = useSafeAreaInsets()
  const account = useAccount()
  const invitations = account?.invitations.length ?? 0

  function open(screen: keyof Routes) {
    navigation.closeDrawer()
    navigation.navigate("Screens", { screen })
  }

  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="grow">
        <View className="flex-row items-center gap-3 px-4 py-5">
          <Image source={require("../assets/mark.png")} style={{ width: 40, height: 40 }} />
          <Text variant="title">FixVouch</Text>
        </View>
        <View className="grow">
          {DESTINATIONS.map(({ screen, icon }) => (
            <ListRow
              key={screen}
              title={screen}
              icon={icon}
              trailing={
                screen === "Company" &&
                invitations > 0 && <Badge tone="info" label={countOf(invitations, "invitation")} />
              }
              onPress={() => open(screen)}
            />
          ))}
        </View>
        <View className="border-t border-border py-2">
          {account ? (
            <ListRow
              leading={<Avatar name={account.displayName ?? account.email} />}
              title={account.displayName ?? "Signed in"}
              subtitle={account.email}
              trailing={account.isPro ? <Badge label="Pro" tone="success" /> : null}
              onPress={() => open("Settings")}
            />
          ) : (
            <View className="gap-3 px-4 py-2">
              <Text variant="muted">Sign in to send work to contractors and keep it in sync.</Text>
              <Button label="Sign in" onPress={() => open("SignIn")} />
            </View>
          )}
        </View>
      </ScrollView>
    </View>
  )
}
