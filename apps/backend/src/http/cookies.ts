import type { CookieOptions, Request } from "express"
import type { Context } from "../context"

export function readCookie(request: Request, name: string): string | undefined {
  const value: unknown = request.cookies[name]
  return typeof value === "string" ? value : undefined
}

/** No script reads such a cookie, and no other site's request carries it. */
export function privateCookie({ publicUrl }: Context): CookieOptions {
  return { httpOnly: true, sameSite: "strict", path: "/api", secure: publicUrl.startsWith("https") }
}
