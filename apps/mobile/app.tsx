import { QueryClientProvider } from "@tanstack/react-query"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { useEffect, useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { ConfirmProvider, ErrorBoundary, Notices } from "@/components/ui"
import { DeviceContext } from "@/hooks/use-device"
import { useStartup } from "@/hooks/use-startup"
import { createQueryClient } from "@/lib/query-client"
import { Navigator } from "@/navigation/navigator"
import type { Services } from "@/services/services"

void SplashScreen.preventAutoHideAsync()

interface AppProps {
  services: Services
}

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar />
          <ErrorBoundary>
            <StartedApp services={services} />
          </ErrorBoundary>
          <Notices />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function StartedApp({ services }: AppProps) {
  const device = useStartup(services)
  const [queryClient] = useState(createQueryClient)
  // Nothing that was fetched for one user may be shown to the next.
  useEffect(() => device?.state.subscribe(() => queryClient.removeQueries()), [device, queryClient])

  if (!device) return null
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <ConfirmProvider>
          <Navigator />
        </ConfirmProvider>
      </QueryClientProvider>
    </DeviceContext>
  )
}
