import { execSync } from "node:child_process"

/** The installed Chromium: `CHROMIUM`, or the one on the PATH. */
export const chromiumOptions = {
  executablePath: process.env.CHROMIUM ?? execSync("command -v chromium").toString().trim(),
}
