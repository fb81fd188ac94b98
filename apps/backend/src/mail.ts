import { ApiError } from "@fixvouch/api"
import { createTransport } from "nodemailer"
import { unavailable } from "./unavailable"

/** Mail is plain text, so nothing that a user typed can become markup. */
export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<void>

const TIMEOUT_MS = 8000
/** SMTP's codes for no such mailbox, no such domain and a malformed address. */
const BAD_ADDRESS = /\b5\d\d[ -]5\.1\.[1-3]\b/

export function createMailer(url: string, from: string): SendMail {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return async (mail) => {
    // A mail program would decode a name such as "=?utf-8?Q?...?=" into some other text.
    const subject = mail.subject.replaceAll("=?", "= ?")
    try {
      await transport.sendMail({ ...mail, subject, from })
    } catch (error) {
      if (BAD_ADDRESS.test(String(error))) {
        throw new ApiError(
          "invalid",
          "E-mail cannot be delivered to that address. Check its spelling.",
        )
      }
      throw unavailable("The e-mail could not be sent. Try again in a few minutes.", error)
    }
  }
}
