// `npm run dev`: prepares the database, then runs every part of the product until Ctrl-C.
import { setTimeout as wait } from "node:timers/promises"
import { concurrently } from "concurrently"
import { loadDemoOnce } from "./demo/load-demo"
import { BACKEND_VARIABLES, PORTS, PUBLIC_URL } from "./server/addresses"
import { createDatabase } from "./server/create-database"
import { welcome } from "./server/welcome"

const PROCESSES = [
  {
    name: "backend",
    command: "tsx watch --clear-screen=false dev/backend.ts",
    env: BACKEND_VARIABLES,
  },
  {
    name: "inbox",
    command: `maildev --silent --ip 127.0.0.1 --web-ip 127.0.0.1 -s ${PORTS.smtp} -w ${PORTS.inbox}`,
  },
  { name: "portal", command: "vite build apps/portal --watch --logLevel error" },
  { name: "contractor", command: "vite build apps/contractor --watch --logLevel error" },
  {
    name: "expo",
    command: `expo start --go --port ${PORTS.expo}`,
    // Uniwind looks for its style sheet in the working folder, and styles nothing without it.
    cwd: "dev",
    env: {
      EXPO_PUBLIC_API_URL: PUBLIC_URL.origin,
      REACT_NATIVE_PACKAGER_HOSTNAME: PUBLIC_URL.hostname,
      // Only Expo Go on an iPhone needs an Expo account, and with it `EXPO_OFFLINE=0`.
      EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  },
]

const PAGES = [
  `${PORTS.backend}/health`,
  `${PORTS.backend}/portal/`,
  `${PORTS.backend}/link`,
  `${PORTS.inbox}/`,
  `${PORTS.expo}/status`,
]

async function start(): Promise<void> {
  await createDatabase(BACKEND_VARIABLES.DATABASE_URL).catch(explainNoDatabase)
  await loadDemoOnce(BACKEND_VARIABLES)

  concurrently(PROCESSES, { killOthersOn: ["failure", "success"] }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  )
  for (const page of PAGES) await untilServed(`http://127.0.0.1:${page}`)
  console.log(welcome())
}

async function untilServed(url: string): Promise<void> {
  const isServed = async () => (await fetch(url).catch(() => undefined))?.ok
  while (!(await isServed())) await wait(500)
}

function explainNoDatabase(error: NodeJS.ErrnoException): never {
  console.error(
    `Cannot use PostgreSQL: ${error.message || error.code}\n\n` +
      "Start a PostgreSQL server and set DATABASE_URL to a role that may create databases:\n\n" +
      "  DATABASE_URL=postgres://user:password@localhost:5432/fixvouch npm run dev\n",
  )
  process.exit(1)
}

void start()
