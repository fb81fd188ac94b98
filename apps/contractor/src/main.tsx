import { render } from "preact"
import { App } from "./components/app"
import { loadPrintedPhotos } from "./lib/print"
import { startExchange } from "./link/exchange"
import "./styles/index.css"

// Another link opened in this tab changes only the fragment, which loads nothing by itself.
addEventListener("hashchange", () => location.reload())
addEventListener("beforeprint", loadPrintedPhotos)

startExchange()
const root = document.getElementById("root")
if (root) render(<App />, root)
