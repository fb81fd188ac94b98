// The demo's punch list: a block of flats, two weeks into its handover.
import type { ContractorInput, Priority, Status } from "@fixvouch/domain"
import type { Scene } from "./photos"

export const CONTRACTORS = {
  tiler: { name: "Novak Tiling", trade: "Tiling", contactEmail: "piotr@novak.test" },
  decorator: { name: "Harlow Decorators", trade: "Painting", contactEmail: "jo@harlow.test" },
  joiner: { name: "Harbour Joinery", trade: "Joinery", contactEmail: null },
  electrician: { name: "Brightline Electrical", trade: "Electrical", contactEmail: null },
  plumber: { name: "Aydın Plumbing", trade: "Plumbing", contactEmail: "emre@aydin.test" },
} satisfies Record<string, ContractorInput>

type Trade = keyof typeof CONTRACTORS

interface Fault {
  description: string
  trade: Trade
  priority: Priority
  notes?: string
  /** What the contractor writes when he has mended it. */
  mended: string
}

export const FAULTS: Record<Scene, Fault> = {
  "cracked-tile": {
    description: "Cracked floor tile by the door",
    trade: "tiler",
    priority: "high",
    notes: "Spare tiles are in the ground floor store.",
    mended: "Tile replaced from the same batch and regrouted.",
  },
  "bath-sealant": {
    description: "Sealant has pulled away along the bath",
    trade: "tiler",
    priority: "medium",
    mended: "Cut out and resealed with the bath full.",
  },
  "stained-ceiling": {
    description: "Water stain on the ceiling",
    trade: "decorator",
    priority: "high",
    notes: "The leak above is mended. Use a stain block before painting.",
    mended: "Stain blocked, then two coats.",
  },
  "scuffed-wall": {
    description: "Scuff marks on the wall",
    trade: "decorator",
    priority: "low",
    mended: "Repainted corner to corner.",
  },
  "chipped-skirting": {
    description: "Skirting is chipped",
    trade: "joiner",
    priority: "medium",
    mended: "Filled, sanded and painted.",
  },
  "missing-handle": {
    description: "Door handle is missing",
    trade: "joiner",
    priority: "medium",
    mended: "Handle fitted and latch adjusted.",
  },
  "scratched-floor": {
    description: "Deep scratch across the oak floor",
    trade: "joiner",
    priority: "medium",
    mended: "Three boards swapped.",
  },
  "window-gap": {
    description: "Gap between window frame and reveal",
    trade: "decorator",
    priority: "medium",
    mended: "Foamed, caulked and touched up.",
  },
  "loose-socket": {
    description: "Socket is hanging off the wall",
    trade: "electrician",
    priority: "critical",
    notes: "The circuit is switched off at the board.",
    mended: "New back box. Refixed and tested.",
  },
  "leaking-trap": {
    description: "Trap drips under the sink",
    trade: "plumber",
    priority: "critical",
    mended: "New washer. Ran the tap for ten minutes and it is dry.",
  },
}

export interface DemoItem {
  scene: Scene
  location: string
  status: Status
  /** Days from today. */
  dueIn?: number
  withoutPhoto?: boolean
  returnedFor?: string
}

const item = (scene: Scene, location: string, status: Status, more?: Partial<DemoItem>) => ({
  scene,
  location,
  status,
  ...more,
})

export const HARBOUR_VIEW: DemoItem[] = [
  item("cracked-tile", "Flat 2, Bathroom", "awaiting_review", { dueIn: 2 }),
  item("bath-sealant", "Flat 2, Bathroom", "returned", {
    dueIn: 1,
    returnedFor: "The new bead stops short of the tap end. Please run it into the corner.",
  }),
  item("leaking-trap", "Flat 2, Kitchen", "accepted", { dueIn: -8 }),
  item("loose-socket", "Flat 2, Living room", "sent", { dueIn: -2 }),
  item("scratched-floor", "Flat 2, Living room", "open", { dueIn: 9 }),
  item("stained-ceiling", "Flat 3, Bedroom 1", "awaiting_review", { dueIn: 3 }),
  item("missing-handle", "Flat 3, Bedroom 2", "accepted"),
  item("chipped-skirting", "Flat 3, Hall", "accepted", { dueIn: -4 }),
  item("window-gap", "Flat 3, Living room", "sent", { dueIn: 5 }),
  item("scuffed-wall", "Flat 3, Hall", "awaiting_review", { withoutPhoto: true }),
  item("leaking-trap", "Flat 10, Kitchen", "sent", { dueIn: -1 }),
  item("cracked-tile", "Flat 10, En suite", "accepted", { dueIn: -3 }),
  item("bath-sealant", "Flat 10, Bathroom", "sent", { dueIn: 4 }),
  item("loose-socket", "Flat 10, Bedroom 1", "accepted", { dueIn: -9 }),
  item("missing-handle", "Flat 10, Hall", "open"),
  item("scuffed-wall", "Stair core, Level 1", "accepted"),
  item("chipped-skirting", "Stair core, Level 2", "open", { dueIn: 12 }),
  item("window-gap", "Stair core, Level 3", "open"),
]

export const HOUSE: DemoItem[] = [
  item("stained-ceiling", "First floor, Landing", "open", { dueIn: 7 }),
  item("scratched-floor", "Ground floor, Dining room", "open"),
  item("leaking-trap", "Ground floor, Utility room", "open", { dueIn: 1 }),
]
