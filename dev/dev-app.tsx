import { use } from "react"
import { Platform } from "react-native"
import { App } from "@/app"
import { phoneServices } from "@/services/phone-services"
import type { Services } from "@/services/services"
import { fakeBilling, TestStore } from "./billing/test-store"
import { storeOlderWork } from "./older-work"
import { previewServices } from "./preview/preview-services"

/** A phone gets only the fake store. The browser preview also gets what a browser lacks. */
async function devServices(): Promise<Services> {
  const services = {
    ...phoneServices(process.env.EXPO_PUBLIC_API_URL),
    ...(Platform.OS === "web" && (await previewServices())),
    billing: fakeBilling,
  }
  await storeOlderWork(services)
  return services
}

const services = devServices()

export function DevApp() {
  return (
    <>
      <App services={use(services)} />
      <TestStore />
    </>
  )
}
