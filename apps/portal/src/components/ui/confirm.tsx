import { createContext, type ReactNode, use, useCallback, useState } from "react"
import { Button } from "./button"
import { Dialog, DialogBody, DialogFooter } from "./dialog"

interface Question {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

export const DISCARD_QUESTION: Question = {
  title: "Discard your changes?",
  message: "What you entered has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  destructive: true,
}

interface ConfirmDialogProps extends Question {
  onAnswer: (confirmed: boolean) => void
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  onAnswer,
}: ConfirmDialogProps) {
  return (
    <Dialog title={title} onClose={() => onAnswer(false)} className="w-108">
      <DialogBody>
        <p className="wrap-anywhere whitespace-pre-line text-muted-foreground">{message}</p>
      </DialogBody>
      <DialogFooter>
        <Button onClick={() => onAnswer(false)}>{cancelLabel}</Button>
        <Button variant={destructive ? "destructive" : "primary"} onClick={() => onAnswer(true)}>
          {confirmLabel}
        </Button>
      </DialogFooter>
    </Dialog>
  )
}

type Confirm = (question: Question) => Promise<boolean>

const ConfirmContext = createContext<Confirm | null>(null)

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<ConfirmDialogProps>()
  const confirm = useCallback<Confirm>(async (question) => {
    const confirmed = await new Promise<boolean>((onAnswer) => setAsked({ ...question, onAnswer }))
    setAsked(undefined)
    return confirmed
  }, [])

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmDialog {...asked} />}
    </ConfirmContext>
  )
}

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext)
  if (!confirm) throw new Error("useConfirm needs a ConfirmProvider.")
  return confirm
}
