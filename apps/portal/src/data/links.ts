import { endpoints, type Link } from "@fixvouch/api"
import type { LinkDays } from "@fixvouch/domain"
import { queryOptions } from "@tanstack/react-query"
import type { z } from "zod"
import { api } from "@/lib/api"
import { REFRESH_MS } from "@/lib/query-client"
import { thenRefresh } from "./records"

export type SharedLink = z.output<typeof endpoints.createLink.output>

export function linksQuery(projectId: string) {
  return queryOptions({
    queryKey: ["projects", projectId, "links"],
    queryFn: () => api.call(endpoints.listLinks, { projectId }),
    refetchInterval: REFRESH_MS,
  })
}

function addressOf({ projectId, id }: Link) {
  return { projectId, linkId: id }
}

export function createLink(input: z.input<typeof endpoints.createLink.input>) {
  return thenRefresh(input.projectId, api.call(endpoints.createLink, input))
}

export function shareLinkAgain(link: Link) {
  return api.call(endpoints.shareLinkAgain, addressOf(link))
}

export function addLinkItems(link: Link, itemIds: string[], confirmed: boolean) {
  const input = { ...addressOf(link), itemIds, confirmed }
  return thenRefresh(link.projectId, api.call(endpoints.addLinkItems, input))
}

export function extendLink(link: Link, days: LinkDays) {
  return thenRefresh(link.projectId, api.call(endpoints.extendLink, { ...addressOf(link), days }))
}

export function changeLinkPin(link: Link, pin: string | null) {
  return thenRefresh(link.projectId, api.call(endpoints.changeLinkPin, { ...addressOf(link), pin }))
}

export function revokeLink(link: Link) {
  return thenRefresh(link.projectId, api.call(endpoints.revokeLink, addressOf(link)))
}
