import { expect, test } from "vitest"
import { readSettings } from "../src/settings"

const complete = {
  DATABASE_URL: "postgres://user:secret@db/fixvouch",
  SMTP_URL: "smtps://mail",
  MAIL_FROM: "no-reply@example.com",
  PUBLIC_URL: "https://fixvouch.example.com/",
  MEDIA_DIR: "/srv/media",
}

test.for(Object.keys(complete))("a missing %s is named", (name) => {
  expect(() => readSettings({ ...complete, [name]: undefined })).toThrow(`${name} must be`)
})

test("the public address loses its trailing slash", () => {
  expect(readSettings(complete).PUBLIC_URL).toBe("https://fixvouch.example.com")
})

test.for([
  ["DATABASE_URL", "db/fixvouch"],
  ["MAIL_FROM", "FixVouch"],
  ["PUBLIC_URL", "fixvouch.example.com"],
  ["PUBLIC_URL", "https://example.com/fixvouch"],
  ["MEDIA_DIR", ""],
  ["LISTEN_ADDRESS", "here"],
  ["PORT", "70000"],
  ["TRUSTED_PROXIES", "yes"],
])("%s=%j is refused, with what it must be", ([name, value]) => {
  expect(() => readSettings({ ...complete, [name]: value })).toThrow(`${name} must be`)
})
