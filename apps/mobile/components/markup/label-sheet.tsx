import { markLabelInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"
import { Button, FormTextField, Sheet } from "@/components/ui"

const labelForm = z.object({ label: markLabelInput })

interface LabelSheetProps {
  onAdd: (label: string) => void
  onClose: () => void
}

export function LabelSheet({ onAdd, onClose }: LabelSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(labelForm),
    defaultValues: { label: "" },
  })
  const submit = handleSubmit(({ label }) => {
    onAdd(label)
    onClose()
  })

  return (
    <Sheet title="Add text" onClose={onClose}>
      <View className="gap-4 px-4 pt-1">
        <FormTextField
          control={control}
          name="label"
          label="Label"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => void submit()}
        />
        <Button label="Add to photo" onPress={() => void submit()} />
      </View>
    </Sheet>
  )
}
