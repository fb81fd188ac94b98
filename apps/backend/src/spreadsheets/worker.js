// A thread has to load TypeScript for itself, so this one file is JavaScript.
import { register } from "tsx/esm/api"

register()
export const { read, write } = await import("./worker-tasks.ts")
