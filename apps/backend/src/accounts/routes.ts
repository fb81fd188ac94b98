import { endpoints } from "@fixvouch/api"
import { userRoute } from "../http/route"
import { deleteAccount } from "./deletion"
import { saveBranding, updateAccount } from "./operations"
import { thenReadAccount } from "./read-account"

export const accountRoutes = [
  userRoute(endpoints.updateAccount, thenReadAccount(updateAccount)),
  userRoute(endpoints.saveBranding, thenReadAccount(saveBranding)),
  userRoute(endpoints.deleteAccount, deleteAccount),
]
