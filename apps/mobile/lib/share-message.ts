import { Share } from "react-native"
import { notify } from "./notify"

/** Opens the share sheet. An address goes inside the message, because Android drops a `url`. */
export function shareMessage(message: string): void {
  Share.share({ message }).catch(notify.error)
}
