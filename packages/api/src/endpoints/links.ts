import { LINK_FULL_MESSAGE, linkDaysInput, MAX_LINK_ITEMS, pinInput } from "@fixvouch/domain"
import { z } from "zod"
import { endpoint, id } from "../endpoint"
import { linkSchema } from "../resources"

const oneLink = z.object({ projectId: id, linkId: id })

/** The address holds the token. The server keeps only its hash, so it can say it only once. */
const sharedLink = z.object({ link: linkSchema, url: z.string() })

const itemsToSend = {
  itemIds: z.array(id).min(1, "Choose at least one item.").max(MAX_LINK_ITEMS, LINK_FULL_MESSAGE),
  /**
   * Without it, taking items from another contractor or another live link gets
   * `confirmation_needed`, with a message that says what would move.
   */
  confirmed: z.boolean().default(false),
}

export const listLinks = endpoint({
  method: "get",
  path: "/projects/:projectId/links",
  input: z.object({ projectId: id }),
  output: z.array(linkSchema),
})

/** The caller chooses the id, so a repeat after a lost reply makes no second link. */
export const createLink = endpoint({
  method: "post",
  path: "/projects/:projectId/links",
  input: oneLink.extend({
    ...itemsToSend,
    contractorId: id,
    days: linkDaysInput,
    pin: pinInput.nullable(),
  }),
  output: sharedLink,
})

export const shareLinkAgain = endpoint({
  method: "post",
  path: "/projects/:projectId/links/:linkId/tokens",
  input: oneLink,
  output: sharedLink,
})

export const addLinkItems = endpoint({
  method: "post",
  path: "/projects/:projectId/links/:linkId/items",
  input: oneLink.extend(itemsToSend),
  output: linkSchema,
})

/** To `days` from now. It never shortens a link. */
export const extendLink = endpoint({
  method: "put",
  path: "/projects/:projectId/links/:linkId/expiry",
  input: oneLink.extend({ days: linkDaysInput }),
  output: linkSchema,
})

export const changeLinkPin = endpoint({
  method: "put",
  path: "/projects/:projectId/links/:linkId/pin",
  input: oneLink.extend({ pin: pinInput.nullable() }),
  output: linkSchema,
})

export const revokeLink = endpoint({
  method: "delete",
  path: "/projects/:projectId/links/:linkId",
  input: oneLink,
  output: linkSchema,
})
