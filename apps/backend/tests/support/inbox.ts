import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

interface Mail {
  to: string[]
  subject: string
  text: string
}

/** A real SMTP listener that keeps what it gets, and refuses addresses that end in `.invalid`. */
export async function startInbox(port = 0) {
  const mails: Mail[] = []
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, accept) {
      accept(address.endsWith(".invalid") ? new Error("5.1.2 No such domain") : undefined)
    },
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        mails.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text })
        accept()
      }, accept)
    },
  })
  await once(smtp.listen(port, "127.0.0.1"), "listening")
  const address = smtp.server.address() as AddressInfo
  const mailsTo = (email: string) => mails.filter((mail) => mail.to.includes(email))

  return {
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    mailsTo,
    /** The sign-in code in the latest mail to the address. */
    codeFor: (email: string) => mailsTo(email).at(-1)?.text.match(/\d{6}/)?.[0] ?? "",
    stop: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
  }
}
