// Addresses on the server that more than one app has to know.
import type { PhotoSize } from "@fixvouch/domain"

export function mediaPath(remoteKey: string, size: PhotoSize): string {
  return `/api/media/${remoteKey}/${size}`
}

/** The token is in the fragment, which a browser sends to no server, proxy or log. */
export function linkPath(token: string): string {
  return `/link#${token}`
}

export function portalPath(projectId?: string): string {
  return projectId ? `/portal/projects/${projectId}` : "/portal/"
}
