// What a person may type. Forms and the server check it with the same schemas.
import { z } from "zod"
import { MAX_LENGTH } from "./input-limits"
import { LINK_DAYS } from "./links"
import { cleanText } from "./text"
import { COMPANY_ROLES, PRIORITIES } from "./vocabulary"

function text(label: string, max: number) {
  return z
    .string(`${label} is required.`)
    .overwrite(cleanText)
    .max(max, `${label} can have at most ${max} characters.`)
}

function requiredText(label: string, max: number) {
  return text(label, max).min(1, `${label} is required.`)
}

function optionalText(label: string, max: number) {
  return text(label, max)
    .nullable()
    .overwrite((value) => value || null)
}

const EMAIL_HINT = "Enter an e-mail address such as name@example.com."

export const emailInput = text("E-mail address", MAX_LENGTH.email)
  .toLowerCase()
  .regex(z.regexes.email, EMAIL_HINT)

export const signInCodeInput = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ""))
  .regex(/^\d{6}$/, "The code has 6 digits.")

export const displayNameInput = optionalText("Display name", MAX_LENGTH.name)
export const companyNameInput = requiredText("Company name", MAX_LENGTH.name)
export const companyRoleInput = z.enum(COMPANY_ROLES, "Role must be admin, manager or viewer.")
export const referenceInput = optionalText("Reference", MAX_LENGTH.reference)
export const markLabelInput = requiredText("Label", MAX_LENGTH.markLabel)
export const submissionNoteInput = optionalText("Note", MAX_LENGTH.submissionNote)
export const pinInput = z.string().regex(/^\d{4,6}$/, "The PIN has 4 to 6 digits.")
export const linkDaysInput = z.literal(LINK_DAYS, "Expiry must be 1, 7, 14 or 30 days.")

export const returnReasonInput = text("Reason", MAX_LENGTH.returnReason).min(
  3,
  "Give a reason of at least 3 characters.",
)

export const projectInput = z.object({
  name: requiredText("Project name", MAX_LENGTH.name),
  siteDescription: optionalText("Site description", MAX_LENGTH.siteDescription),
})
export type ProjectInput = z.infer<typeof projectInput>

export const UNKNOWN_CONTRACTOR_MESSAGE = "Contractor must be one of the project's."

export const itemInput = z.object({
  description: requiredText("Description", MAX_LENGTH.description),
  location: requiredText("Location", MAX_LENGTH.location),
  priority: z.enum(PRIORITIES, "Priority must be low, medium, high or critical."),
  contractorId: z.guid(UNKNOWN_CONTRACTOR_MESSAGE).toLowerCase().nullable(),
  dueDate: z.iso
    .date("Due date must be a day such as 2027-03-31.")
    .regex(/^(19|2\d)/, "Due date must be between 1900 and 2999.")
    .nullable(),
  notes: optionalText("Notes", MAX_LENGTH.notes),
})
export type ItemInput = z.infer<typeof itemInput>

export const contractorInput = z.object({
  name: requiredText("Contractor name", MAX_LENGTH.contractorName),
  trade: optionalText("Trade", MAX_LENGTH.name),
  contactEmail: optionalText("E-mail address", MAX_LENGTH.email).pipe(emailInput.nullable()),
})
export type ContractorInput = z.infer<typeof contractorInput>

export const brandingInput = z.object({
  name: optionalText("Company name", MAX_LENGTH.name),
  color: z
    .string()
    .toLowerCase()
    .regex(/^#[0-9a-f]{6}$/, "Colour must be a hex value such as #1d4ed8.")
    .nullable(),
  logoKey: z.guid("Logo must be an uploaded image.").nullable(),
})
export type Branding = z.infer<typeof brandingInput>
