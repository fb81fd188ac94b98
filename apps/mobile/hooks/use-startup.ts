import * as SplashScreen from "expo-splash-screen"
import { useEffect, useState } from "react"
import { restoreAppearance } from "@/lib/appearance"
import type { Services } from "@/services/services"
import { Device } from "@/session/device"

/** Opens the phone's stores behind the splash screen. A failure goes to the error boundary. */
export function useStartup(services: Services): Device | undefined {
  const [outcome, setOutcome] = useState<{ device?: Device; error?: unknown }>({})

  useEffect(() => {
    const starting = restoreAppearance().then(() => Device.start(services))
    void starting
      .then(
        (device) => setOutcome({ device }),
        (error: unknown) => setOutcome({ error }),
      )
      .then(SplashScreen.hide)
    return () => void starting.then((device) => device.close()).catch(() => {})
  }, [services])

  if (outcome.error) throw outcome.error
  return outcome.device
}
