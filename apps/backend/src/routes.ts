import type { Route } from "./http/route"
import { mediaRoutes } from "./media/routes"
import { signInRoutes } from "./sign-in/routes"
import { syncRoutes } from "./sync/routes"

export const ROUTES: Route[] = [...signInRoutes, ...syncRoutes, ...mediaRoutes]
