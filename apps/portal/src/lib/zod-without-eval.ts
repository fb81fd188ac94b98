// Imported before any schema is made: zod tries `new Function`, which the page's policy forbids.
import { z } from "zod"

z.config({ jitless: true })
