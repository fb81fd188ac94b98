import { type BinaryLike, hash, randomBytes, scrypt, timingSafeEqual } from "node:crypto"
import { promisify } from "node:util"

export function newToken(): string {
  return randomBytes(32).toString("base64url")
}

/** A token is too long to guess, so a fast hash serves, and it can be looked up. */
export function hashToken(token: string): string {
  return hash("sha256", token, "base64url")
}

const derive = promisify<BinaryLike, BinaryLike, number, Buffer>(scrypt)
const KEY_BYTES = 32

/** A PIN or a sign-in code is short, so its hash is slow and salted. */
export async function hashDigits(digits: string): Promise<string> {
  const salt = randomBytes(16).toString("base64url")
  const key = await derive(digits, salt, KEY_BYTES)
  return `${salt}:${key.toString("base64url")}`
}

export async function digitsMatch(digits: string, stored: string): Promise<boolean> {
  const [salt = "", key = ""] = stored.split(":")
  return timingSafeEqual(await derive(digits, salt, KEY_BYTES), Buffer.from(key, "base64url"))
}
