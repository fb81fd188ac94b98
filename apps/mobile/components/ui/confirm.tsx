import { Content, Description, Root, Title } from "@rn-primitives/alert-dialog"
import { createContext, type PropsWithChildren, use, useState } from "react"
import { Keyboard, ScrollView, View } from "react-native"
import { Button } from "./button"
import { Text } from "./text"

interface Question {
  title: string
  message: string
  /** The verb, such as "Delete project". */
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

type Confirm = (question: Question) => Promise<boolean>

const ConfirmContext = createContext<Confirm | null>(null)

/** `if (await confirm({ … }))` asks in the app's own dialog. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext)
  if (!confirm) throw new Error("useConfirm needs a ConfirmProvider above it.")
  return confirm
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null)

  const confirm: Confirm = (question) =>
    new Promise((resolve) => {
      Keyboard.dismiss()
      setDialog({
        question,
        onAnswer(confirmed) {
          setDialog(null)
          resolve(confirmed)
        },
      })
    })

  return (
    <ConfirmContext value={confirm}>
      <View collapsable={false} aria-hidden={dialog !== null} className="flex-1">
        {children}
      </View>
      {dialog && <ConfirmDialog {...dialog} />}
    </ConfirmContext>
  )
}

interface ConfirmDialogProps {
  question: Question
  onAnswer: (confirmed: boolean) => void
}

function ConfirmDialog({ question, onAnswer }: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = "Cancel", destructive } = question
  return (
    <View className="absolute inset-0 bg-black/60">
      <ScrollView contentContainerClassName="grow justify-center px-6 py-16">
        <Root open onOpenChange={() => onAnswer(false)}>
          <Content>
            <View className="w-full max-w-96 gap-2 self-center rounded-2xl border border-border bg-card p-5">
              <Title asChild>
                <Text variant="heading">{title}</Text>
              </Title>
              <Description asChild>
                <Text className="mb-3 text-muted-foreground">{message}</Text>
              </Description>
              <Button
                label={confirmLabel}
                variant={destructive ? "destructive" : "primary"}
                onPress={() => onAnswer(true)}
              />
              <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
            </View>
          </Content>
        </Root>
      </ScrollView>
    </View>
  )
}
