import type { Problem } from "@fixvouch/api"
import { KeyRound, Lock } from "lucide-preact"
import { useEffect, useRef, useState } from "preact/hooks"
import { twoDigits } from "../lib/dates"
import { knock } from "../link/exchange"
import { MessageScreen } from "./message-screen"

interface PinScreenProps {
  problem: Problem
}

export function PinScreen({ problem }: PinScreenProps) {
  const [pin, setPin] = useState("")
  const [checking, setChecking] = useState(false)
  const error = checking || problem.code === "pin_needed" ? "" : problem.message
  const field = useRef<HTMLInputElement>(null)
  useEffect(() => field.current?.focus(), [problem])

  async function check(event: Event) {
    event.preventDefault()
    setChecking(true)
    const refusal = await knock(pin)
    if (refusal?.code === "wrong_pin") setPin("")
    setChecking(false)
  }

  return (
    <MessageScreen icon={KeyRound} title="Enter the PIN">
      <p>The person who sent you this link has it.</p>
      <form class="stack" onSubmit={check}>
        <label class="field">
          PIN
          <input
            class="pin"
            inputMode="numeric"
            autocomplete="one-time-code"
            ref={field}
            maxLength={6}
            value={pin}
            aria-invalid={error !== ""}
            aria-describedby="pin-error"
            onInput={(event) => setPin(event.currentTarget.value)}
          />
        </label>
        <p id="pin-error" class="error" role="alert">
          {error}
        </p>
        <button class="button primary" disabled={checking}>
          {checking ? "Checking…" : "Open work list"}
        </button>
      </form>
    </MessageScreen>
  )
}

export function LockedScreen({ problem }: PinScreenProps) {
  const [secondsLeft, setSecondsLeft] = useState(problem.retryAfterSeconds ?? 0)

  useEffect(() => {
    // By the clock, as a sleeping phone skips its timers.
    const endsAt = Date.now() + (problem.retryAfterSeconds ?? 0) * 1000
    const timer = setInterval(() => {
      const left = Math.max(0, Math.ceil((endsAt - Date.now()) / 1000))
      setSecondsLeft(left)
      if (left > 0) return
      clearInterval(timer)
      void knock()
    }, 500)
    return () => clearInterval(timer)
  }, [problem])

  return (
    <MessageScreen icon={Lock} title="This link is locked">
      <p>There were too many wrong PINs. You can try again in</p>
      <div class="countdown" role="timer">
        {Math.floor(secondsLeft / 60)}:{twoDigits(secondsLeft % 60)}
      </div>
    </MessageScreen>
  )
}
