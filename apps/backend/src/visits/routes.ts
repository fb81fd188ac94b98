import { endpoints } from "@fixvouch/api"
import { milliseconds } from "date-fns"
import { privateCookie } from "../http/cookies"
import { routeFor } from "../http/route"
import { openLink } from "./open-link"
import { listVisitItems } from "./read-visit"
import { submitWork } from "./submit-work"
import { removeUpload } from "./uploads"
import { VISITOR_COOKIE, visitorOf } from "./visitor"

const visitorRoute = routeFor(async (context, exchange) => visitorOf(context, exchange))

export const visitRoutes = [
  visitorRoute(endpoints.openLink, async (visitor, input, { response }) => {
    const { cookie, visit } = await openLink(visitor, input)
    const maxAge = milliseconds({ days: 30 })
    response.cookie(VISITOR_COOKIE, cookie, { ...privateCookie(visitor), maxAge })
    return visit
  }),

  visitorRoute(endpoints.listVisitItems, listVisitItems),
  visitorRoute(endpoints.removeUpload, removeUpload),
  visitorRoute(endpoints.submitWork, submitWork),
]
