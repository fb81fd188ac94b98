import { createDrawerNavigator } from "@react-navigation/drawer"
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { useResolveClassNames, useUniwind } from "uniwind"
import { useServices } from "@/hooks/use-device"
import { notify } from "@/lib/notify"
import { DrawerMenu } from "./drawer-menu"
import { reopenInterruptions } from "./pending-action"
import type { Routes } from "./routes"
import { ScreenStack } from "./screen-stack"

const Drawer = createDrawerNavigator()

/** One stack inside the drawer, so any screen can open any other and go back to where it was. */
export function Navigator() {
  const { theme } = useUniwind()
  const drawerStyle = useResolveClassNames("bg-card")
  const { now } = useServices()
  const container = useNavigationContainerRef<Routes>()
  return (
    <NavigationContainer
      ref={container}
      onReady={() => reopenInterruptions(container, now()).catch(notify.error)}
      theme={theme === "dark" ? DarkTheme : DefaultTheme}
    >
      <Drawer.Navigator
        drawerContent={({ navigation }) => <DrawerMenu navigation={navigation} />}
        screenOptions={({ route }) => ({
          headerShown: false,
          drawerType: "front",
          drawerStyle: [drawerStyle, { width: 300 }],
          // Everywhere else, a swipe from the edge goes back.
          swipeEnabled: (getFocusedRouteNameFromRoute(route) ?? "Projects") === "Projects",
        })}
      >
        <Drawer.Screen name="Screens" component={ScreenStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  )
}
