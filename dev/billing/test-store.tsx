import { View } from "react-native"
import { create } from "zustand"
import { Badge, Button, Text } from "@/components/ui"
import { createFakeBilling } from "./fake-billing"

interface Prompt {
  question: string
  commands: string[]
  answer: (command: string) => void
}

const usePrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }))

export const fakeBilling = createFakeBilling((question, commands) =>
  new Promise<string>((answer) =>
    usePrompt.setState({ prompt: { question, commands, answer } }),
  ).finally(() => usePrompt.setState({ prompt: null })),
)

/** The fake's controls. They cover the app when a store's own sheet would. */
export function TestStore() {
  const { prompt } = usePrompt()
  if (!prompt) return null

  return (
    <View aria-modal className="absolute inset-0 justify-end bg-black/60">
      <View className="gap-2 rounded-t-2xl bg-card px-4 pt-5 pb-12">
        <Badge label="Test store: nothing is charged" tone="warning" />
        <Text variant="heading" className="mb-2">
          {prompt.question}
        </Text>
        {prompt.commands.map((command) => (
          <Button
            key={command}
            label={command}
            variant="secondary"
            onPress={() => prompt.answer(command)}
          />
        ))}
      </View>
    </View>
  )
}
