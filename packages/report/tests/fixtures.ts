import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { blankContractor, blankItem, blankPhoto, blankProject } from "@fixvouch/domain"
import sharp from "sharp"
import { DEFAULT_REPORT_OPTIONS } from "../src"
import { createReport } from "../src/create-report"
import { readPdf } from "./read-pdf"

const CREATED = "2027-02-01T09:00:00.000Z"

const { resolve } = createRequire(import.meta.url)
const font = (weight) =>
  readFileSync(resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`))
const fonts = { regular: font("400Regular"), bold: font("600SemiBold") }

/** An instant given in local time, so that it prints the same in every time zone. */
export const at = (localTime) => new Date(localTime).toISOString()

export const jpeg = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: "#889988" } })
    .jpeg()
    .toBuffer()

export const contractor = (id, name) => ({
  ...blankContractor({ id, projectId: "project" }, CREATED),
  name,
})

export const item = (number, fields = {}) => ({
  ...blankItem(
    { id: `item-${number}`, projectId: "project", number, reference: null, createdBy: "maria" },
    CREATED,
  ),
  description: `Defect ${number}`,
  location: "Flat 1, Kitchen",
  ...fields,
})

export const photo = (id, itemNumber, fields = {}) => ({
  ...blankPhoto(
    { id, itemId: `item-${itemNumber}`, kind: "before", width: 80, height: 60 },
    CREATED,
  ),
  ...fields,
})

export const submission = (id, itemNumber, fields = {}) => ({
  id,
  version: 1,
  itemId: `item-${itemNumber}`,
  linkId: "link",
  contractorName: "Ace Tiling",
  note: null,
  submittedAt: at("2027-02-10T14:05"),
  snapshot: { description: "", location: "", notes: null, photos: [] },
  decision: "pending",
  decidedBy: null,
  decidedAt: null,
  reason: null,
  ...fields,
})

export const recordsOf = ({ project = {}, ...records } = {}) => ({
  project: {
    ...blankProject({ id: "project", ownerType: "user", ownerId: "maria" }, CREATED),
    name: "Harbour View",
    siteDescription: "12 Quay Street, Bristol",
    ...project,
  },
  contractors: [contractor("ace", "Ace Tiling"), contractor("bright", "Bright Sparks")],
  items: [],
  photos: [],
  submissions: [],
  events: [],
  ...records,
})

export const makePdf = (records = {}, { options = {}, ...input } = {}) =>
  createReport({
    records: recordsOf(records),
    people: { maria: "Maria Nowak" },
    options: { ...DEFAULT_REPORT_OPTIONS, ...options },
    author: "Maria Nowak",
    now: new Date("2027-03-03T12:00"),
    branding: null,
    fonts,
    loadPicture: ({ width, height }) => jpeg(width, height),
    ...input,
  })

/** Makes a report and reads it back. */
export const report = async (records = {}, input = {}) => readPdf(await makePdf(records, input))

export const numbered = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index + 1))
