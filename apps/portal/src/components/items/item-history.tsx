import {
  formatInstant,
  historyOf,
  type HistoryStep,
  type Item,
  photosByItem,
  type Tone,
} from "@fixvouch/domain"
import { PhotoGrid } from "@/components/photos/photo-grid"
import { SOLIDS } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { cn } from "@/lib/cn"

const STEP_TONES: Partial<Record<HistoryStep["kind"], Tone>> = {
  sent: "info",
  submitted: "warning",
  returned: "danger",
  accepted: "success",
  closed: "success",
}

export function ItemHistory({ item }: { item: Item }) {
  const { records, people } = useProject()
  const events = records.events.filter(({ itemId }) => itemId === item.id)
  const submissions = records.submissions.filter(({ itemId }) => itemId === item.id)
  const photos = photosByItem(records.photos, "completion").get(item.id) ?? []

  return (
    <div className="border-t pt-5">
      <h3 className="mb-3 font-medium">History</h3>
      <ol>
        {historyOf({ item, events, submissions, photos }, people).map((step, index) => (
          <li
            key={index}
            className="relative ml-1 flex flex-col gap-2 border-l pb-4 pl-5 wrap-anywhere last:border-transparent last:pb-0"
          >
            <span
              className={cn(
                "absolute top-0 -left-[4.5px] size-2 rounded-full ring-4 ring-card",
                SOLIDS[STEP_TONES[step.kind] ?? "neutral"],
              )}
            />
            <div className="-mt-1.5">
              <p className="font-medium">{step.title}</p>
              <p className="text-xs text-muted-foreground">
                {[step.by, formatInstant(step.at)].filter(Boolean).join(" · ")}
              </p>
            </div>
            {step.text && (
              <p className="rounded-lg bg-muted px-3 py-2 whitespace-pre-line">{step.text}</p>
            )}
            {step.photos.length > 0 && <PhotoGrid label="Completion photo" photos={step.photos} />}
          </li>
        ))}
      </ol>
    </div>
  )
}
