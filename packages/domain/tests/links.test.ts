import { expect, test } from "vitest"
import { isLive, LINK_STATES, linkState } from "../src"

const BEFORE = "2027-03-01T09:00:00.000Z"
const NOW = "2027-03-02T09:00:00.000Z"
const AFTER = "2027-03-03T09:00:00.000Z"

test.each([
  ["active", "until it expires", {}],
  ["expired", "from the moment of its expiry", { expiresAt: NOW }],
  ["locked", "during a PIN lock", { lockedUntil: AFTER }],
  ["active", "once the lock ends", { lockedUntil: NOW }],
  ["expired", "even during a lock", { expiresAt: BEFORE, lockedUntil: AFTER }],
  ["revoked", "even after its expiry", { revokedAt: BEFORE, expiresAt: BEFORE }],
])("a link is %s %s", (state, _, times) => {
  expect(linkState({ expiresAt: AFTER, revokedAt: null, lockedUntil: null, ...times }, NOW)).toBe(
    state,
  )
})

test("only active and locked links are live", () => {
  expect(LINK_STATES.filter(isLive)).toEqual(["active", "locked"])
})
