import { server } from "./server"
import { fill, press, see } from "./user"

export async function requestCode(email) {
  await fill("E-mail address", email)
  await press("Send code")
  await see("Check your e-mail")
}

/** Goes through the Sign in screen, with the code that reaches the inbox. */
export async function signInAs(email) {
  await requestCode(email)
  await fill("Code", server.inbox.codeFor(email))
}
