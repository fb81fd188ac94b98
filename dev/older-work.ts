// No earlier version was ever released, so this sample is what "Older device work" has to show.
import { blankItem, blankPhoto, blankProject, type Item, PHOTO_SIZES } from "@fixvouch/domain"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "expo-crypto"
import type { Services } from "@/services/services"
import { keyValueStorage } from "@/store/key-value-storage"
import type { Entry } from "@/store/record-storage"
import type { Row } from "@/store/rows"
import { emptySummary, recount } from "@/store/summary"

const PROJECT_ID = "01de2000-0000-4000-8000-000000000001"
const CREATED_AT = "2025-09-15T09:00:00.000Z"

const ITEMS: { values: Partial<Item>; photo?: number }[] = [
  {
    values: { description: "Water stain on the ceiling", location: "Landing", priority: "high" },
    photo: require("./demo/photos/stained-ceiling.before.jpg"),
  },
  {
    values: { description: "Gap beside the window frame", location: "Bedroom 2" },
    photo: require("./demo/photos/window-gap.before.jpg"),
  },
  { values: { description: "Back door sticks", location: "Kitchen", status: "accepted" } },
]

/** Stores the sample unless it is there already. It must run before the app opens its stores. */
export async function storeOlderWork(services: Services): Promise<void> {
  const storage = keyValueStorage(AsyncStorage)
  if ((await storage.loadSummaries()).some(([id]) => id === PROJECT_ID)) return

  const project = {
    ...blankProject({ id: PROJECT_ID, ownerType: "guest", ownerId: null }, CREATED_AT),
    name: "Mill Lane cottage",
    siteDescription: "4 Mill Lane, Thornbury",
    legacy: true,
  }
  const rows: Row[] = [{ type: "project", record: project, edits: [] }]
  for (const [index, { values, photo }] of ITEMS.entries()) {
    const id = randomUUID()
    const fixed = { id, projectId: PROJECT_ID, number: index + 1, reference: null, createdBy: null }
    rows.push({ type: "item", record: { ...blankItem(fixed, CREATED_AT), ...values }, edits: [] })
    if (photo) rows.push(await storePhoto(services, id, photo))
  }

  const summary = recount(emptySummary(project), [], rows, false)
  const entries = rows.map((row): Entry => [row.record.id, JSON.stringify(row)])
  await storage.save(PROJECT_ID, JSON.stringify(summary), entries, [])
}

async function storePhoto(services: Services, itemId: string, asset: number): Promise<Row> {
  const id = randomUUID()
  const localPath = `photos/guest/${PROJECT_ID}/${id}`
  const bytes = await services.readAsset(asset)
  for (const size of PHOTO_SIZES) await services.files.write(`${localPath}.${size}.jpg`, bytes)

  const record = blankPhoto({ id, itemId, kind: "before", width: 1200, height: 900 }, CREATED_AT)
  return { type: "photo", record, edits: [], localPath }
}
