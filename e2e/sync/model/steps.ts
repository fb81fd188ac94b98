// What people and networks do to a project. A step's numbers choose among what exists by then.
import { endpoints, hasCode } from "@fixvouch/api"
import { allows, reviewQueue } from "@fixvouch/domain"
import fc from "fast-check"
import { openLink, sendLink } from "../../../apps/backend/tests/support/contractor"
import { deleteItems, editItems } from "../../../apps/mobile/store/item-actions"
import { deletePhoto } from "../../../apps/mobile/store/photo-actions"
import type { Phone } from "../support/phone"
import { clear, replyLost, requestLost, sentTwice } from "../support/signal"
import { DAY, type World } from "./world"

interface Turn extends World {
  phone: Phone
  pick: <T>(choices: T[]) => T | undefined
  /** A text that no other step uses. */
  text: string
}

const shown = ({ phone, projectId }: Turn) => phone.lists(projectId)
const project = ({ phone, projectId }: Turn) => phone.project(projectId)
// Ids are random, so choices go by number and age, and a seed replays the same story.
const byNumber = <T extends { number: number }>(items: T[]) =>
  items.toSorted((a, b) => a.number - b.number)
const pickItem = async (turn: Turn) => turn.pick(byNumber((await shown(turn)).items))

async function pickPhoto(turn: Turn) {
  const own = (await shown(turn)).photos.filter((photo) => !photo.submissionId && !photo.deletedAt)
  return turn.pick(own.sort((a, b) => a.createdAt.localeCompare(b.createdAt)))
}

async function editText(turn: Turn, field: "description" | "notes") {
  const item = await pickItem(turn)
  if (!item || item.deletedAt) return
  await editItems(project(turn), [item.id], { [field]: turn.text })
  turn.noteSaved(item.id, { [field]: turn.text })
}

const ACTS = {
  async addItem({ phone, projectId, text, noteSaved }: Turn) {
    noteSaved(await phone.addItem(projectId, { description: text }), { description: text })
  },
  editDescription: (turn: Turn) => editText(turn, "description"),
  editNotes: (turn: Turn) => editText(turn, "notes"),
  async reassign(turn: Turn) {
    const item = await pickItem(turn)
    const contractorId = turn.contractorIds.find((id) => id !== item?.contractorId)
    if (item && !item.deletedAt) await editItems(project(turn), [item.id], { contractorId })
  },
  async deleteOrRestore(turn: Turn) {
    const item = await pickItem(turn)
    if (!item) return
    if (item.deletedAt) await editItems(project(turn), [item.id], { deletedAt: null })
    else await deleteItems(project(turn), [item.id])
    turn.noteSaved(item.id, { deleted: !item.deletedAt })
  },
  async closeOrReopen(turn: Turn) {
    const item = await pickItem(turn)
    if (!item || !(allows(item, "close") || allows(item, "reopen"))) return
    await editItems(project(turn), [item.id], { closed: item.status !== "accepted" })
  },
  async addPhoto(turn: Turn) {
    const item = await pickItem(turn)
    if (item) turn.noteSaved(await turn.phone.addPhoto(turn.projectId, item.id), { deleted: false })
  },
  async markUp(turn: Turn) {
    const photo = await pickPhoto(turn)
    if (!photo) return
    await turn.phone.markUp(turn.projectId, photo.id, turn.text)
    turn.noteSaved(photo.id, { label: turn.text })
  },
  async deletePhoto(turn: Turn) {
    const photo = await pickPhoto(turn)
    if (!photo) return
    await deletePhoto(project(turn), photo.id)
    turn.noteSaved(photo.id, { deleted: true })
  },

  sync: ({ phone }: Turn) => phone.sync.inBackground(),
  syncEdits: ({ phone }: Turn) => phone.sync.inBackground(phone.sync.edits),
  syncAllAtOnce: ({ phones }: Turn) => Promise.all(phones.map(({ sync }) => sync.inBackground())),
  async editWhileSyncing(turn: Turn) {
    const { faults, sync } = turn.phone
    const { weather } = faults
    faults.weather = async (deliver, request) => {
      if (request.url?.endsWith("/changes")) {
        faults.weather = weather
        await editText(turn, "notes")
      }
      return weather(deliver, request)
    }
    await sync.inBackground()
  },
  restart: ({ phone }: Turn) => phone.restart(),
  repeatOldPush: async ({ pick, echoes }: Turn) => pick(echoes)?.(),

  async sendLink({ user, projectId, contractorIds, links, onServer, pick }: Turn) {
    const sendable = (await onServer()).items.filter((item) => allows(item, "send"))
    const contractorId = pick(contractorIds)
    if (sendable.length === 0 || !contractorId) return
    const itemIds = sendable.map((item) => item.id)
    links.push(await sendLink(user, { projectId, contractorId, itemIds, confirmed: true }))
  },
  async submit({ links, pick }: Turn) {
    const shared = links.at(-1)
    if (!shared) return
    const browser = await openLink(shared)
    const item = pick(byNumber(await browser.items()))
    if (item) await browser.submit(item.id, { photoKeys: [await browser.upload(item.id)] })
  },
  async decide({ user, projectId, onServer, pick, text: reason }: Turn) {
    const decision = pick(["accepted", "returned"] as const) ?? "accepted"
    const { items, submissions } = await onServer()
    for (const { submission } of reviewQueue(items, submissions)) {
      const submissionId = submission.id
      await user.api.call(endpoints.decideSubmission, { projectId, submissionId, decision, reason })
    }
  },
  async revoke({ user, projectId, links, pick }: Turn) {
    const linkId = pick(links)?.link.id
    if (linkId) await user.api.call(endpoints.revokeLink, { projectId, linkId })
  },
  async letLinksExpire({ clock, server }: Turn) {
    clock.ms += 8 * DAY
    await server.runJobs()
  },
}

type Act = keyof typeof ACTS
const COMMON: Act[] = ["sync", "sync", "sync", "editNotes", "addPhoto", "sendLink", "submit"]
const WEATHERS = { clear, requestLost, replyLost, sentTwice }

export const stepArbitrary = fc.record({
  act: fc.constantFrom(...COMMON, ...(Object.keys(ACTS) as Act[])),
  phone: fc.nat(2),
  choice: fc.nat(59),
  /** For the step's first requests. */
  weather: fc.array(fc.constantFrom("clear", "clear", "requestLost", "replyLost", "sentTwice"), {
    maxLength: 5,
  }),
  writesUntilCrash: fc.oneof(
    { weight: 4, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.nat(5) },
  ),
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never

export async function play(world: World, step: Step): Promise<void> {
  const phone = world.phones[step.phone]
  if (!phone) throw new Error("No such phone")
  world.clock.ms += 60_000

  const forecast = [...step.weather]
  phone.faults.writesUntilCrash = step.writesUntilCrash
  phone.faults.weather = (deliver, request) => {
    const weather = forecast.shift() ?? "clear"
    if (weather !== "requestLost" && request.url?.endsWith("/changes")) world.echoes.push(deliver)
    return WEATHERS[weather](deliver, request)
  }

  const pick = <T>(choices: T[]) => choices[step.choice % choices.length]
  try {
    await ACTS[step.act]({ ...world, phone, pick, text: `Written at ${world.clock.ms}` })
  } catch (error) {
    if (!phone.run.crashed && !hasCode(error, "link_inactive", "conflict")) throw error
  }

  Object.assign(phone.faults, { weather: clear, writesUntilCrash: Infinity })
  if (phone.run.crashed) await phone.restart()
}
