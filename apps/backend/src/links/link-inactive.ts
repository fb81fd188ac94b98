import { ApiError } from "@fixvouch/api"
import { INACTIVE_LINK_MESSAGE } from "@fixvouch/domain"

/** The same for an unknown, an expired and a revoked link. */
export function linkInactive(): ApiError {
  return new ApiError("link_inactive", INACTIVE_LINK_MESSAGE)
}
