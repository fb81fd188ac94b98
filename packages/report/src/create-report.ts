import { dayOf, type Photo } from "@fixvouch/domain"
import { PDFDocument } from "pdf-lib/cjs/index.js"
import { accentOf } from "./brand"
import { createEntryLoader } from "./entries"
import type { ReportContent, ReportInput } from "./input"
import { Flow } from "./layout/flow"
import { createTypesetter, type Typesetter } from "./layout/text"
import { MARGIN, PAPERS, TYPE } from "./layout/theme"
import { createPacer } from "./pacer"
import { Font } from "./pdf/font"
import { embedJpeg } from "./pdf/image"
import { cover } from "./sections/cover"
import { addDetails } from "./sections/details"
import { footer, runningHead } from "./sections/margins"
import type { Setting } from "./sections/parts"
import { addSchedule } from "./sections/schedule"
import { signOff } from "./sections/sign-off"
import { addSummary } from "./sections/summary"
import { itemsInScope, reportGroups } from "./selection"
import { REPORT_TITLE } from "./title"

/** A project's report as the bytes of a PDF. It rejects when its signal is aborted. */
export async function createReport<P extends Photo>(
  input: ReportInput<P>,
): Promise<Uint8Array<ArrayBuffer>> {
  const { records, options, branding } = input
  const groups = reportGroups(records, options)
  const itemCount = groups.reduce((sum, group) => sum + group.items.length, 0)
  // An item takes one step in the schedule and three in the details, where its photos are read.
  const step = createPacer(4 * itemCount, input)

  const document = await createDocument(input)
  const { context } = document
  const regular = new Font(context, input.fonts.regular)
  const bold = new Font(context, input.fonts.bold)
  const setting = createSetting(input, createTypesetter({ regular, bold }))
  const paper = PAPERS[options.paper]
  const flow = new Flow(paper, runningHead(setting, input))

  const logo = await embedJpeg(context, branding?.logo ?? null)
  flow.add(cover(setting, input, { logo, itemCount }))
  addSummary(flow, setting, itemsInScope(records, options), records.contractors)
  if (itemCount === 0) {
    flow.skip(24)
    flow.add(setting.lines("There are no items to list.", TYPE.lead, setting.width))
  } else {
    const loadEntry = createEntryLoader(context, input)
    await addSchedule(flow, setting, groups, step)
    await addDetails(flow, setting, groups, (item) => step(3).then(() => loadEntry(item)))
  }
  if (options.signOff) {
    flow.skip(24)
    flow.add([signOff(setting)])
  }

  for (const [index, page] of flow.pages.entries()) {
    const folio = `Page ${index + 1} of ${flow.pages.length}`
    footer(setting, input, folio).draw(page, MARGIN.side, paper.height - MARGIN.bottom)
    page.addTo(document)
    await step(0)
  }
  regular.embed()
  bold.embed()
  const bytes = await document.save({ useObjectStreams: false, objectsPerTick: 200 })
  await step(0)
  input.onProgress?.(1)
  // pdf-lib's types predate typed arrays that name their kind of buffer.
  return bytes as Uint8Array<ArrayBuffer>
}

async function createDocument({ records, author, now }: ReportContent): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false })
  document.setTitle(`${records.project.name}: ${REPORT_TITLE}`, { showInWindowTitleBar: true })
  document.setCreator("FixVouch")
  document.setCreationDate(now)
  if (author) document.setAuthor(author)
  return document
}

function createSetting(content: ReportContent, typesetter: Typesetter): Setting {
  const { width, largePhotoHeight } = PAPERS[content.options.paper]
  return {
    ...typesetter,
    width: width - 2 * MARGIN.side,
    largePhotoHeight,
    accent: accentOf(content.branding?.color ?? null),
    today: dayOf(content.now),
    contractorNames: new Map(content.records.contractors.map(({ id, name }) => [id, name])),
  }
}
