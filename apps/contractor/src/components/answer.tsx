import type { VisitItem } from "@fixvouch/api"
import { MAX_LENGTH } from "@fixvouch/domain"
import { CloudOff } from "lucide-preact"
import { useState } from "preact/hooks"
import { rememberPlace } from "../lib/use-jump"
import { addPhotos, submit } from "../link/actions"
import { changeDraft, discardDraft, draftOf, photosOf, survivesReload } from "../link/drafts"
import { carryOn } from "../link/exchange"
import { trouble } from "../link/visit"
import { DraftPhotos, PhotoButtons } from "./draft-photos"
import { Panel } from "./panel"
import { CannotDo, NoPhotoQuestion } from "./questions"
import { Refusals } from "./refusals"

interface AnswerProps {
  linkId: string
  item: VisitItem
}

/** What the contractor says of an item that is his to do. */
export function Answer({ linkId, item }: AnswerProps) {
  const [opened, setOpened] = useState<"draft" | "reasons">()
  const draft = draftOf(item.id)

  function startDraft() {
    setOpened("draft")
    changeDraft(item.id, () => ({}))
  }

  function send(excuse?: string) {
    setOpened("draft")
    rememberPlace(null)
    submit(linkId, item, [excuse, draft?.note].filter(Boolean).join("\n"))
  }

  if (opened === "reasons") return <CannotDo onSubmit={send} onCancel={() => setOpened("draft")} />
  if (draft || item.uploads.length > 0) {
    const queued = draft?.submission
    return (
      <Panel title={queued ? "Your answer" : "Completion photos"} isAskedFor={Boolean(opened)}>
        <DraftPhotos item={item} removable={!queued} />
        {queued ? (
          <Queued item={item} note={queued.note} />
        ) : (
          <WorkForm item={item} onSubmit={() => send()} onDecline={() => setOpened("reasons")} />
        )}
      </Panel>
    )
  }
  return (
    <div class="buttons">
      <button class="button primary" onClick={startDraft}>
        I've fixed this
      </button>
      <button class="button ghost" onClick={() => setOpened("reasons")}>
        Can't do this
      </button>
    </div>
  )
}

interface WorkFormProps {
  item: VisitItem
  onSubmit: () => void
  onDecline: () => void
}

function WorkForm({ item, onSubmit, onDecline }: WorkFormProps) {
  const [preparing, setPreparing] = useState(false)
  const [asking, setAsking] = useState(false)
  const draft = draftOf(item.id)
  const photos = photosOf(item)
  const hasPhotos = photos.length > 0
  const isBlank = !hasPhotos && !preparing && !draft?.note && !draft?.removedIds.length

  async function add(files: File[]) {
    setAsking(false)
    setPreparing(true)
    await addPhotos(item, files).finally(() => setPreparing(false))
  }

  return (
    <>
      {draft && <Refusals draft={draft} />}
      {photos.some(({ key }) => !key) && <NotSentYet />}
      <PhotoButtons
        itemId={item.id}
        isNextStep={!hasPhotos && !asking}
        disabled={preparing}
        onPick={add}
      />
      {!hasPhotos && <p class="muted">Camera won't open? Open this link in your browser.</p>}
      <label class="field">
        Note (optional)
        <textarea
          rows={2}
          maxLength={MAX_LENGTH.submissionNote}
          value={draft?.note ?? ""}
          onInput={({ currentTarget }) =>
            changeDraft(item.id, () => ({ note: currentTarget.value }))
          }
        />
      </label>
      {asking ? (
        <NoPhotoQuestion onSubmit={onSubmit} onCancel={() => setAsking(false)} />
      ) : (
        <div class="buttons">
          <button
            class={hasPhotos ? "button primary" : "button"}
            disabled={preparing}
            onClick={hasPhotos ? onSubmit : () => setAsking(true)}
          >
            {preparing ? "Preparing…" : "Submit"}
          </button>
          <button
            class="button ghost"
            disabled={preparing}
            onClick={isBlank ? () => discardDraft(item.id) : onDecline}
          >
            {isBlank ? "Cancel" : "Can't do this"}
          </button>
        </div>
      )}
    </>
  )
}

interface QueuedProps {
  item: VisitItem
  note: string
}

function Queued({ item, note }: QueuedProps) {
  return (
    <>
      {note && <p class="text">{note}</p>}
      <NotSentYet />
      <button
        class="button"
        disabled={!trouble.value}
        onClick={() => changeDraft(item.id, () => ({ submission: null }))}
      >
        {trouble.value ? "Change answer" : "Sending…"}
      </button>
    </>
  )
}

function NotSentYet() {
  if (!trouble.value) return null
  const { code, message } = trouble.value
  return (
    <div class="banner warning" role="status">
      <CloudOff />
      <span>
        <b>Not sent yet</b>
        {code === "offline" ? "Keep this page open. It sends when you have signal." : message}
        {!survivesReload.value && " This browser will lose it if you leave."}
      </span>
      <button onClick={carryOn}>
        <u>Retry</u>
      </button>
    </div>
  )
}
