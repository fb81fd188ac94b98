import { createApi } from "@fixvouch/api"
import axios from "axios"

/** The server is the page's own origin, and the session is its cookie. */
export const api = createApi({ http: axios.create() })
