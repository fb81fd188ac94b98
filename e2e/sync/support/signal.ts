import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from "axios"

/** What becomes of one request. `deliver` takes it to the server and brings the reply. */
export type Weather = (
  deliver: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>

export const clear: Weather = (deliver) => deliver()

export const requestLost: Weather = () => Promise.reject(new Error("No signal"))

export const replyLost: Weather = async (deliver) => {
  await deliver()
  throw new Error("No signal")
}

export const sentTwice: Weather = async (deliver) => (await Promise.all([deliver(), deliver()]))[0]

export const wifiLoginPage = answering(
  200,
  "<!doctype html><title>Welcome to the site Wi-Fi</title>",
)

export const serverFault = answering(500, {
  error: { code: "internal", message: "It went wrong." },
})

function answering(status: number, data: unknown): Weather {
  return async (_deliver, config) => ({ config, status, statusText: "", headers: {}, data })
}

/** Bad weather for the requests whose address has `part` in it. */
export function onlyFor(part: string, weather: Weather): Weather {
  return (deliver, request) => (request.url?.includes(part) ? weather : clear)(deliver, request)
}

/** An HTTP client whose every request meets the weather of its moment. */
export function httpThrough(baseURL: string, weather: () => Weather) {
  const send = axios.getAdapter("http")
  return axios.create({
    baseURL,
    proxy: false,
    adapter: (request) => weather()(() => send(request), request),
  })
}
