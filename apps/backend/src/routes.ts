import type { Route } from "./http/route"
import { linkRoutes } from "./links/routes"
import { mediaRoutes } from "./media/routes"
import { reviewRoutes } from "./review/routes"
import { signInRoutes } from "./sign-in/routes"
import { syncRoutes } from "./sync/routes"
import { visitRoutes } from "./visits/routes"

export const ROUTES: Route[] = [
  ...signInRoutes,
  ...syncRoutes,
  ...mediaRoutes,
  ...linkRoutes,
  ...visitRoutes,
  ...reviewRoutes,
]
