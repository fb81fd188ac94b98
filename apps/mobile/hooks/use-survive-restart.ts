import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { notify } from "@/lib/notify"
import {
  forgetInterruption,
  type Interruption,
  saveInterruption,
} from "@/navigation/pending-action"
import { useServices } from "./use-device"

/** Until the user leaves this screen, a restart of the app brings her back to it. */
export function useSurviveRestart({ name, params }: { name: Interruption; params?: object }) {
  const navigation = useNavigation()
  const { now } = useServices()

  useEffect(() => {
    if (params) saveInterruption(name, params, now()).catch(notify.error)
    return navigation.addListener("beforeRemove", () => {
      forgetInterruption(name).catch(notify.error)
    })
  }, [navigation, name, params, now])
}
