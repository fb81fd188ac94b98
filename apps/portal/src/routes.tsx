import { createBrowserRouter } from "react-router"
import { Frame } from "./components/frame/frame"
import { ProjectFrame } from "./components/frame/project-frame"
import { ContractorsPage } from "./pages/contractors-page"
import { CrashPage } from "./pages/crash-page"
import { ImportPage } from "./pages/import-page"
import { LinksPage } from "./pages/links-page"
import { NotFoundPage } from "./pages/not-found-page"
import { OverviewPage } from "./pages/overview-page"
import { ProjectsPage } from "./pages/projects-page"
import { RegisterPage } from "./pages/register-page"
import { ReportPage } from "./pages/report-page"
import { ReviewPage } from "./pages/review-page"

const PROJECT_PAGES = [
  { index: true, Component: OverviewPage },
  { path: "register", Component: RegisterPage },
  { path: "register/import", Component: ImportPage },
  { path: "review", Component: ReviewPage },
  { path: "links", Component: LinksPage },
  { path: "contractors", Component: ContractorsPage },
  { path: "report", Component: ReportPage },
]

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
