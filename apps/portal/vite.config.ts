import tailwindcss from "@tailwindcss/vite"
import react from "@vitejs/plugin-react"
import { defineConfig } from "vite"

export default defineConfig({
  base: "/portal/",
  plugins: [react(), tailwindcss()],
  resolve: { tsconfigPaths: true },
  // The largest chunk is the PDF library, which loads only when a report is made.
  build: { chunkSizeWarningLimit: 1300 },
})
