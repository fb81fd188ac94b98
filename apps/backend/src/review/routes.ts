import { endpoints } from "@fixvouch/api"
import { userRoute } from "../http/route"
import { decide } from "./decide"

export const reviewRoutes = [userRoute(endpoints.decideSubmission, decide)]
