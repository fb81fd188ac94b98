import type { Problem } from "@fixvouch/api"
import { INACTIVE_LINK_MESSAGE } from "@fixvouch/domain"
import { Unlink, WifiOff } from "lucide-preact"
import { draftOf } from "../link/drafts"
import { carryOn } from "../link/exchange"
import { barrier, trouble, visit } from "../link/visit"
import { Brand, MessageScreen } from "./message-screen"
import { LockedScreen, PinScreen } from "./pin-screen"
import { Skeleton } from "./skeleton"
import { WorkScreen } from "./work-screen"

export function App() {
  if (barrier.value) return <BarrierScreen problem={barrier.value} />
  if (visit.value) return <WorkScreen visit={visit.value} />
  if (trouble.value) return <TroubleScreen problem={trouble.value} />
  return (
    <>
      <Brand />
      <main>
        <h1 class="unseen">Your work list</h1>
        <Skeleton rows={4} />
      </main>
    </>
  )
}

interface ProblemProps {
  problem: Problem
}

function BarrierScreen({ problem }: ProblemProps) {
  if (problem.code === "link_locked") return <LockedScreen problem={problem} />
  return problem.code === "link_inactive" ? <InactiveScreen /> : <PinScreen problem={problem} />
}

function InactiveScreen() {
  const unsent = visit.value?.items.filter((item) => draftOf(item.id)?.submission) ?? []
  return (
    <MessageScreen icon={Unlink} title={INACTIVE_LINK_MESSAGE}>
      <p>Ask the person who sent it for a new one.</p>
      {unsent.length > 0 && (
        <div class="callout warning">
          Your answer to {unsent.map((item) => `#${item.number}`).join(", ")} was not sent.
        </div>
      )}
    </MessageScreen>
  )
}

function TroubleScreen({ problem }: ProblemProps) {
  return (
    <MessageScreen icon={WifiOff} title="Your list could not be loaded">
      <p>{problem.message}</p>
      <button class="button primary" onClick={carryOn}>
        Try again
      </button>
    </MessageScreen>
  )
}
