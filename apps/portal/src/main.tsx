import "./lib/zod-without-eval"
import "./styles.css"
import { QueryClientProvider } from "@tanstack/react-query"
import { StrictMode } from "react"
import { createRoot } from "react-dom/client"
import { RouterProvider } from "react-router/dom"
import { ConfirmProvider, Notices } from "./components/ui"
import { applyAppearance, storedAppearance } from "./lib/appearance"
import { queryClient } from "./lib/query-client"
import { router } from "./routes"

const root = document.getElementById("root")
if (!root) throw new Error("index.html has no #root.")

applyAppearance(storedAppearance())

createRoot(root).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <ConfirmProvider>
        <RouterProvider router={router} />
      </ConfirmProvider>
      <Notices />
    </QueryClientProvider>
  </StrictMode>,
)
