import { endpoints } from "@fixvouch/api"
import { DONE, userRoute } from "../http/route"
import { decide } from "./decide"

export const reviewRoutes = [
  userRoute(endpoints.decideSubmission, async (caller, input) => {
    await decide(caller, input)
    return DONE
  }),
]
