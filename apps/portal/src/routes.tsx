import { createBrowserRouter } from "react-router"
import { Frame } from "./components/frame/frame"
import { ProjectFrame } from "./components/frame/project-frame"
import { CrashPage } from "./pages/crash-page"
import { NotFoundPage } from "./pages/not-found-page"
import { ProjectsPage } from "./pages/projects-page"

const PROJECT_PAGES = [{ path: "*", Component: NotFoundPage }]

export const router = createBrowserRouter(
  [
    {
      Component: Frame,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: ProjectsPage },
        { path: "projects/:projectId", Component: ProjectFrame, children: PROJECT_PAGES },
        { path: "*", Component: NotFoundPage },
      ],
    },
  ],
  { basename: "/portal" },
)
