import path from "node:path"
import { z } from "zod"

const settingsSchema = z.object({
  DATABASE_URL: z
    .string("must be PostgreSQL's address, such as postgres://user:password@host/fixvouch")
    .regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be the mail server's address, such as smtps://user:password@host",
  }),
  MAIL_FROM: z.string("must be the sender's address, such as no-reply@example.com").includes("@"),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error:
        "must be the address that users reach, with no path, such as https://fixvouch.example.com",
    })
    .regex(/^\w+:\/\/[^/]+\/?$/)
    .transform((url) => new URL(url).origin),
  MEDIA_DIR: z
    .string("must be the folder that holds the photos")
    .min(1)
    .transform((folder) => path.resolve(folder)),
  LISTEN_ADDRESS: z
    .union([z.ipv4(), z.ipv6()], "must be an IP address, such as 127.0.0.1")
    .optional(),
  PORT: z.coerce.number("must be a port number").int().min(1).max(65_535).default(4000),
  TRUSTED_PROXIES: z.coerce.number("must be a count of proxies").int().min(0).default(0),
})

export type Settings = z.infer<typeof settingsSchema>

/** Throws an error that names every setting that is missing or wrong. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const settings = settingsSchema.safeParse(environment)
  if (settings.success) return settings.data

  const faults = settings.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`)
  throw new Error(faults.join(" "))
}
