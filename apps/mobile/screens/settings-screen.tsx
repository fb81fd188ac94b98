import { View } from "react-native"
import { AccountSection } from "@/components/settings/account-section"
import { PlanSection } from "@/components/settings/plan-section"
import { Profile } from "@/components/settings/profile"
import { Icon, ListRow, ListSection, PillTabs, ScrollScreen } from "@/components/ui"
import { ExternalLink, Globe, Info, LogOut, Trash2 } from "@/components/ui/icons"
import { useFreshAccount } from "@/hooks/use-fresh-account"
import { useOpenPortal } from "@/hooks/use-open-portal"
import { useAccount } from "@/hooks/use-session"
import { useSignOut } from "@/hooks/use-sign-out"
import { APP_VERSION } from "@/lib/app-version"
import { APPEARANCES, setAppearance, useAppearance } from "@/lib/appearance"
import { notify } from "@/lib/notify"
import type { ScreenProps } from "@/navigation/routes"

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const account = useAccount()
  const appearance = useAppearance()
  const openPortal = useOpenPortal()
  const signOut = useSignOut()
  useFreshAccount()

  return (
    <ScrollScreen title="Settings">
      <Profile />
      {account && <AccountSection account={account} />}
      <PlanSection account={account} />
      <ListSection title="Appearance">
        <View className="px-4 py-2">
          <PillTabs
            options={APPEARANCES}
            value={appearance}
            onChange={(chosen) => setAppearance(chosen).catch(notify.error)}
          />
        </View>
      </ListSection>
      <ListSection title="App">
        <ListRow
          icon={Globe}
          title="Open web portal"
          trailing={<Icon as={ExternalLink} className="text-muted-foreground" />}
          onPress={() => openPortal()}
        />
        <ListRow icon={Info} title="Version" value={APP_VERSION} />
        {account && <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={signOut} />}
        {account && (
          <ListRow
            icon={Trash2}
            title="Delete account"
            destructive
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        )}
      </ListSection>
    </ScrollScreen>
  )
}
