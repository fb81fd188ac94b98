import { accountRoutes } from "./accounts/routes"
import { billingRoutes } from "./billing/routes"
import { companyRoutes } from "./companies/routes"
import type { Route } from "./http/route"
import { linkRoutes } from "./links/routes"
import { mediaRoutes } from "./media/routes"
import { reviewRoutes } from "./review/routes"
import { signInRoutes } from "./sign-in/routes"
import { spreadsheetRoutes } from "./spreadsheets/routes"
import { syncRoutes } from "./sync/routes"
import { visitRoutes } from "./visits/routes"

export const ROUTES: Route[] = [
  ...signInRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...companyRoutes,
  ...syncRoutes,
  ...mediaRoutes,
  ...spreadsheetRoutes,
  ...linkRoutes,
  ...visitRoutes,
  ...reviewRoutes,
]
