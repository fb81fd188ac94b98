import { endpoints } from "@fixvouch/api"
import { milliseconds } from "date-fns"
import { privateCookie } from "../http/cookies"
import { publicRoute } from "../http/route"
import { endSession, openPhoneSession, openSession, sendCode } from "./operations"
import { SESSION_COOKIE, sessionToken } from "./sessions"

const PORTAL_SESSION_DAYS = 30

export const signInRoutes = [
  publicRoute(endpoints.requestCode, (context, { email }, { request }) =>
    sendCode(context, email, request.ip ?? ""),
  ),

  publicRoute(endpoints.signIn, openPhoneSession),

  publicRoute(endpoints.signInToPortal, async (context, credentials, { response }) => {
    const { token, account } = await openSession(context, credentials, PORTAL_SESSION_DAYS)
    const maxAge = milliseconds({ days: PORTAL_SESSION_DAYS })
    response.cookie(SESSION_COOKIE, token, { ...privateCookie(context), maxAge })
    return account
  }),

  publicRoute(endpoints.signOut, async (context, _input, { request, response }) => {
    await endSession(context, sessionToken(request))
    response.clearCookie(SESSION_COOKIE, privateCookie(context))
  }),
]
