import { endpoints } from "@fixvouch/api"
import { thenReadAccount } from "../accounts/read-account"
import { userRoute } from "../http/route"
import { submitReceipt } from "./operations"

export const billingRoutes = [userRoute(endpoints.submitReceipt, thenReadAccount(submitReceipt))]
