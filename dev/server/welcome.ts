import { renderUnicodeCompact } from "uqr"
import { LOGINS } from "../demo/logins"
import { PORTS, PUBLIC_URL } from "./addresses"

export function welcome(): string {
  const phone = `exp://${PUBLIC_URL.hostname}:${PORTS.expo}`
  const logins = Object.values(LOGINS).map(({ email, about }) => `  ${email.padEnd(24)}${about}`)
  return `
${renderUnicodeCompact(phone)}

FixVouch is running. Ctrl-C ends it.

  App on a phone          ${phone} (scan with Expo Go; iPhone: docs/building.md)
  App in a browser        http://localhost:${PORTS.expo}
  Web portal              http://localhost:${PORTS.backend}/portal/
  Backend                 ${PUBLIC_URL.origin}
  Mail inbox              http://localhost:${PORTS.inbox}

Test logins. Their codes arrive in the mail inbox.

${logins.join("\n")}
`
}
