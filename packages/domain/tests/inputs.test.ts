import { expect, test } from "vitest"
import {
  brandingInput,
  contractorInput,
  emailInput,
  itemInput,
  linkDaysInput,
  pinInput,
  projectInput,
  returnReasonInput,
  signInCodeInput,
} from "../src"

const { description, location, dueDate, notes } = itemInput.shape
const { name } = projectInput.shape
const { contactEmail } = contractorInput.shape
const { color } = brandingInput.shape

test.each([
  ["text is cleaned", description, " Door\0 drags ", "Door drags"],
  ["blank notes are none", notes, "  ", null],
  ["a blank contact address is none", contactEmail, "", null],
  ["an address is put in lower case", emailInput, " Maya@Example.com ", "maya@example.com"],
  ["a pasted code loses its spaces", signInCodeInput, "123 456\n", "123456"],
  ["a PIN keeps its leading zeros", pinInput, "0012", "0012"],
  ["a project name can have 80 characters", name, "x".repeat(80), "x".repeat(80)],
  ["a leap day is a due date", dueDate, "2028-02-29", "2028-02-29"],
  ["a colour is put in lower case", color, "#1D4ED8", "#1d4ed8"],
])("%s", (_, input, typed, value) => {
  expect(input.parse(typed)).toBe(value)
})

test.each([
  ["Description is required.", description, " \0"],
  ["Location is required.", location, undefined],
  ["Project name can have at most 80 characters.", name, "x".repeat(81)],
  ["Give a reason of at least 3 characters.", returnReasonInput, " no "],
  ["Reason can have at most 500 characters.", returnReasonInput, "x".repeat(501)],
  ["Enter an e-mail address such as name@example.com.", contactEmail, "maya@"],
  ["The code has 6 digits.", signInCodeInput, "12345"],
  ["Expiry must be 1, 7, 14 or 30 days.", linkDaysInput, 2],
  ["Due date must be a day such as 2027-03-31.", dueDate, "2027-02-29"],
  ["Due date must be between 1900 and 2999.", dueDate, "0027-03-01"],
  ["Colour must be a hex value such as #1d4ed8.", color, "blue"],
])("bad input is told: %s", (message, input, typed) => {
  expect(input.safeParse(typed).error.issues[0].message).toBe(message)
})

test.each(["123", "1234567", "12a4"])("%s is no PIN", (pin) => {
  expect(pinInput.safeParse(pin).success).toBe(false)
})
