import { endpoints } from "@fixvouch/api"
import { userRoute } from "../http/route"
import { readOverview } from "./overview"
import { pull } from "./pull"
import { push } from "./push"

export const syncRoutes = [
  userRoute(endpoints.getOverview, readOverview),
  userRoute(endpoints.pull, (caller, input) => pull(caller, input)),
  userRoute(endpoints.push, push),
]
