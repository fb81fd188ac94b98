import { endpoints } from "@fixvouch/api"
import { userRoute } from "../http/route"
import { explainAbsence } from "./absence"
import { readOverview } from "./overview"
import { pull } from "./pull"
import { push } from "./push"

export const syncRoutes = [
  userRoute(endpoints.getOverview, readOverview),
  userRoute(endpoints.pull, (caller, input) => pull(caller, input)),
  userRoute(endpoints.push, push),
  userRoute(endpoints.explainAbsence, async (caller, input) => ({
    reason: await explainAbsence(caller, input),
  })),
]
