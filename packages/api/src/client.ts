import { OFFLINE_MESSAGE, type PhotoSize } from "@fixvouch/domain"
import type { AxiosInstance, AxiosRequestConfig } from "axios"
import { gzipSync, strFromU8, strToU8 } from "fflate"
import type { z } from "zod"
import { bytesSchema, type Endpoint } from "./endpoint"
import { ApiError, errorBodySchema } from "./errors"
import { jpegSchema, type UploadTarget, uploadSchema } from "./media"
import { mediaPath } from "./paths"

// Neither axios nor Android sets a time limit, and a connection that hangs must count as offline.
const CALL_TIMEOUT_MS = 30_000
const TRANSFER_TIMEOUT_MS = 180_000

const DOWNLOAD = { responseType: "arraybuffer", timeout: TRANSFER_TIMEOUT_MS } as const

interface ApiOptions {
  /** Its `baseURL` is the server's address. */
  http: AxiosInstance
  /** The phone's session. The portal has none here: its session is a cookie. */
  token?: string
}

type Transfer = Pick<AxiosRequestConfig, "signal" | "onUploadProgress">

export type Api = ReturnType<typeof createApi>

/** Every failure is an `ApiError`. */
export function createApi({ http, token }: ApiOptions) {
  const authorization: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {}

  async function send<Output extends z.ZodType>(request: AxiosRequestConfig, output: Output) {
    const response = await http
      .request<unknown>({
        timeout: CALL_TIMEOUT_MS,
        validateStatus: () => true,
        ...request,
        headers: Object.assign({}, authorization, request.headers),
      })
      .catch(() => {
        throw offline()
      })
    if (response.status >= 300) throw errorFrom(response.data)

    // A Wi-Fi login page answers 200 too. Only the expected shape shows that the server spoke.
    const answer = output.safeParse(response.data)
    if (!answer.success) throw offline()
    return answer.data
  }

  return {
    /** For image components, which bypass axios. */
    authorization,

    call<Input extends z.ZodType<unknown, object>, Output extends z.ZodType>(
      endpoint: Endpoint<Input, Output>,
      input: z.input<Input>,
    ) {
      return send(requestFor(endpoint, input), endpoint.output)
    },

    /**
     * Packs a large body ahead of time, and returns the function that sends it. That takes the rest
     * of the input, which travels in the query, as JSON.
     */
    pack<
      Input extends z.ZodType<unknown, object>,
      Output extends z.ZodType,
      Packed extends keyof z.input<Input>,
    >(endpoint: Endpoint<Input, Output>, body: Pick<z.input<Input>, Packed>) {
      const request = requestFor(endpoint, body)
      return (rest: Omit<z.input<Input>, Packed>) =>
        send({ ...request, params: { input: JSON.stringify(rest) } }, endpoint.output)
    },

    /** The file is the body, so the rest of the input travels in the query, as JSON. */
    sendFile<Input extends z.ZodType<unknown, object>, Output extends z.ZodType>(
      endpoint: Endpoint<Input, Output>,
      input: z.input<Input>,
      file: Uint8Array,
      transfer?: Transfer,
    ) {
      const { data, ...request } = requestFor(endpoint, input)
      const params = { input: JSON.stringify(data) }
      const body = binaryBody(file, "application/octet-stream")
      return send({ ...request, params, ...body, ...transfer }, endpoint.output)
    },

    fetchFile<Input extends z.ZodType<unknown, object>, Output extends z.ZodType>(
      endpoint: Endpoint<Input, Output>,
      input: z.input<Input>,
    ) {
      return send({ ...requestFor(endpoint, input), ...DOWNLOAD }, endpoint.output)
    },

    downloadImage(remoteKey: string, size: PhotoSize): Promise<Uint8Array> {
      const url = mediaPath(remoteKey, size)
      return send({ url, ...DOWNLOAD }, jpegSchema)
    },

    uploadImage(target: UploadTarget, bytes: Uint8Array, transfer?: Transfer) {
      const request = { method: "post", url: "/api/media", params: target, ...transfer }
      return send({ ...request, ...binaryBody(bytes, "image/jpeg") }, uploadSchema)
    },
  }
}

function requestFor({ method, path, gzip }: Endpoint, input: object): AxiosRequestConfig {
  const fields = new Map<string, unknown>(Object.entries(input))
  const url = `/api${path}`.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(fields.get(name)))
    fields.delete(name)
    return value
  })
  const rest = Object.fromEntries(fields)

  if (method === "get" || method === "delete") return { method, url, params: rest }
  if (!gzip) return { method, url, data: rest }
  const packed = gzipSync(strToU8(JSON.stringify(rest)), { level: 3 })
  return { method, url, ...binaryBody(packed, "application/gzip") }
}

function binaryBody(bytes: Uint8Array, type: string): AxiosRequestConfig {
  // axios sends the whole buffer behind a view, so it gets one that holds exactly these bytes.
  const data = new Uint8Array(bytes).buffer
  return { data, headers: { "Content-Type": type }, timeout: TRANSFER_TIMEOUT_MS }
}

function errorFrom(body: unknown): ApiError {
  const parsed = errorBodySchema.safeParse(asJson(body))
  if (!parsed.success) return offline()
  const { code, message, ...details } = parsed.data.error
  return new ApiError(code, message, details)
}

/** The refusal of a download arrives as bytes, as the file would have. */
function asJson(body: unknown): unknown {
  const bytes = bytesSchema.safeParse(body).data
  try {
    return bytes ? JSON.parse(strFromU8(bytes)) : body
  } catch {
    return undefined
  }
}

function offline(): ApiError {
  return new ApiError("offline", OFFLINE_MESSAGE)
}
