import { expect, test } from "vitest"
import { can, ROLES } from "../src"

test.each([
  ["edit", "owner, admin, manager"],
  ["sendLinks", "owner, admin, manager"],
  ["acceptWork", "owner, admin, manager"],
  ["addProject", "admin, manager"],
  ["moveProject", "owner"],
  ["deleteProject", "owner, admin"],
  ["manageCompany", "admin"],
  ["editBranding", "owner, admin"],
])("%s is only for: %s", (permission, roles) => {
  expect(ROLES.filter((role) => can(role, permission)).join(", ")).toBe(roles)
})
