import { endpoints } from "@fixvouch/api"
import { userRoute } from "../http/route"
import * as operations from "./operations"

export const linkRoutes = [
  userRoute(endpoints.listLinks, operations.listLinks),
  userRoute(endpoints.createLink, operations.createLink),
  userRoute(endpoints.shareLinkAgain, operations.shareLinkAgain),
  userRoute(endpoints.addLinkItems, operations.addLinkItems),
  userRoute(endpoints.extendLink, operations.extendLink),
  userRoute(endpoints.changeLinkPin, operations.changeLinkPin),
  userRoute(endpoints.revokeLink, operations.revokeLink),
]
