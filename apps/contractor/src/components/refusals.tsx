import type { Draft } from "../link/drafts"

interface RefusalsProps {
  draft: Draft
}

export function Refusals({ draft }: RefusalsProps) {
  return draft.refusals.map((sentence) => (
    <p key={sentence} class="callout danger" role="alert">
      {sentence}
    </p>
  ))
}
