import { useNavigation } from "@react-navigation/native"
import type { PendingAction } from "@/navigation/pending-action"

/** Has a guest sign in, and then carries on with the action. */
export function useSignInFirst() {
  const navigation = useNavigation()
  return (pending: PendingAction) => navigation.navigate("SignIn", { pending })
}
