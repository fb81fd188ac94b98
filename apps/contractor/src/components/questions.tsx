import { useId, useState } from "preact/hooks"
import { Panel } from "./panel"

const REASONS = ["Not my trade", "No access", "Waiting for materials"]

interface CannotDoProps {
  onSubmit: (note: string) => void
  onCancel: () => void
}

export function CannotDo({ onSubmit, onCancel }: CannotDoProps) {
  const [chosen, setChosen] = useState("")
  const name = useId()
  return (
    <Panel title="Why can't you do this?" isAskedFor>
      <div>
        {REASONS.map((reason) => (
          <label key={reason} class="choice">
            <input type="radio" name={name} onChange={() => setChosen(reason)} />
            {reason}
          </label>
        ))}
      </div>
      <div class="buttons">
        <button
          class="button primary"
          disabled={!chosen}
          onClick={() => onSubmit(`Can't do this: ${chosen.toLowerCase()}`)}
        >
          Submit
        </button>
        <button class="button ghost" onClick={onCancel}>
          Cancel
        </button>
      </div>
    </Panel>
  )
}

interface NoPhotoQuestionProps {
  onSubmit: () => void
  onCancel: () => void
}

const focus = (button: HTMLElement | null) => button?.focus()

export function NoPhotoQuestion({ onSubmit, onCancel }: NoPhotoQuestionProps) {
  return (
    <>
      <p class="callout warning" role="alert">
        <b>Submit without a photo?</b> Work is easier to accept with one.
      </p>
      <div class="buttons">
        <button class="button primary" onClick={onSubmit}>
          Submit anyway
        </button>
        <button class="button ghost" ref={focus} onClick={onCancel}>
          Go back
        </button>
      </div>
    </>
  )
}
