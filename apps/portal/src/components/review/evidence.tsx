import {
  earlierReturns,
  formatInstant,
  isEditedSince,
  type PendingReview,
  photosByItem,
  type Picture,
} from "@fixvouch/domain"
import { ImageOff } from "lucide-react"
import { Link } from "react-router"
import { Gallery } from "@/components/photos/gallery"
import { Banner } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { registerPath } from "@/lib/register-view"

/** The item as it stood when the work was submitted, beside what the contractor sent. */
export function Evidence({ review: { item, submission } }: { review: PendingReview }) {
  const { photos, submissions } = useProject().records
  const { snapshot } = submission
  const sent = photos.filter(({ submissionId }) => submissionId === submission.id)
  const [lastReturn] = earlierReturns(submission, submissions)

  return (
    <div className="flex flex-1 flex-col gap-4 overflow-y-auto p-4 wrap-anywhere lg:px-6 lg:py-5">
      <div>
        <h2 className="max-h-18 overflow-y-auto text-base font-semibold">
          <Link
            to={registerPath(item.projectId, { itemId: item.id })}
            title="Open in the register"
            className="text-muted-foreground underline decoration-border underline-offset-4 hover:decoration-current"
          >
            #{item.number}
          </Link>{" "}
          {snapshot.description}
        </h2>
        <p className="mt-1 text-muted-foreground">
          {snapshot.location} · Submitted by {submission.contractorName} on{" "}
          {formatInstant(submission.submittedAt)}
        </p>
      </div>
      {isEditedSince(submission, item) && (
        <Banner title="The item has been edited since">
          This is how it stood when the work was submitted.
        </Banner>
      )}
      {lastReturn && <Banner title="Returned before">{lastReturn.reason}</Banner>}
      <div className="grid flex-1 grid-cols-1 gap-x-4 gap-y-2 sm:grid-cols-2 sm:grid-rows-[auto_minmax(22rem,1fr)_auto]">
        <Side
          title="Before"
          pictures={snapshot.photos}
          empty="The item had no photos."
          noteTitle="Notes"
          note={snapshot.notes}
        />
        <Side
          title="Completion"
          pictures={photosByItem(sent, "completion").get(item.id) ?? []}
          empty="The contractor sent no photos."
          noteTitle="Contractor's note"
          note={submission.note}
        />
      </div>
    </div>
  )
}

interface SideProps {
  title: string
  pictures: Picture[]
  empty: string
  noteTitle: string
  note: string | null
}

function Side({ title, pictures, empty, noteTitle, note }: SideProps) {
  return (
    <section aria-label={title} className="row-span-3 grid grid-cols-1 grid-rows-subgrid">
      <h3 className="font-medium">{title}</h3>
      {pictures.length > 0 ? (
        <Gallery label={`${title} photo`} pictures={pictures} />
      ) : (
        <p className="flex min-h-32 flex-col items-center justify-center gap-2 rounded-lg border border-dashed text-muted-foreground">
          <ImageOff className="size-6" />
          {empty}
        </p>
      )}
      {note && (
        <div className="rounded-lg border px-3 py-2">
          <h4 className="text-xs text-muted-foreground">{noteTitle}</h4>
          <p className="mt-0.5 whitespace-pre-line">{note}</p>
        </div>
      )}
    </section>
  )
}
