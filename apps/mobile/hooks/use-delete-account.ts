import { endpoints, hasCode } from "@fixvouch/api"
import { StackActions, useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { useConfirm } from "@/components/ui"
import { notify } from "@/lib/notify"
import { useDevice } from "./use-device"
import { requireSession, useSession } from "./use-session"

export function useDeleteAccount() {
  const navigation = useNavigation()
  const device = useDevice()
  const session = useSession()
  const confirm = useConfirm()

  async function offerHandover(message: string) {
    const title = "Hand over your company first"
    if (await confirm({ title, message, confirmLabel: "Open Company" })) {
      navigation.navigate("Company")
    }
  }

  return useMutation({
    async mutationFn(confirmation: string) {
      await requireSession(session).api.call(endpoints.deleteAccount, { confirmation })
      await device.eraseAccount()
    },
    onSuccess() {
      notify.success("Your account has been deleted")
      navigation.dispatch(StackActions.popToTop())
    },
    onError(error) {
      if (hasCode(error, "conflict")) void offerHandover(error.message)
      else notify.error(error)
    },
  })
}
