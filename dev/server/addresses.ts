import { networkInterfaces } from "node:os"

const port = (name: string, usual: number) => Number(process.env[name] ?? usual)

export const PORTS = {
  backend: port("PORT", 4000),
  expo: port("EXPO_PORT", 8081),
  inbox: port("INBOX_PORT", 1080),
  smtp: port("SMTP_PORT", 1025),
}

const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === "IPv4" && !address.internal)?.address

/** This computer as a phone on the same network reaches it. */
export const PUBLIC_URL = new URL(
  process.env.PUBLIC_URL ?? `http://${networkAddress ?? "localhost"}:${PORTS.backend}`,
)

const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://fixvouch:fixvouch@localhost:5432/fixvouch"

export const BACKEND_VARIABLES = {
  DATABASE_URL,
  SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
  MAIL_FROM: "FixVouch <no-reply@fixvouch.test>",
  PUBLIC_URL: PUBLIC_URL.origin,
  MEDIA_DIR: process.env.MEDIA_DIR ?? ".data/media",
  PORT: String(PORTS.backend),
}
