import { endpoints } from "@fixvouch/api"
import { zodResolver } from "@hookform/resolvers/zod"
import { useMutation } from "@tanstack/react-query"
import { useForm } from "react-hook-form"
import { Button, FormScreen, FormTextField, Intro, Text } from "@/components/ui"
import { Mail } from "@/components/ui/icons"
import { useDevice } from "@/hooks/use-device"
import { messageOf } from "@/lib/notify"

interface EmailStepProps {
  email: string
  onSent: (email: string) => void
}

export function EmailStep({ email, onSent }: EmailStepProps) {
  const device = useDevice()
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(endpoints.requestCode.input),
    defaultValues: { email },
  })
  const request = useMutation({
    mutationFn: (address: string) => device.requestCode(address),
    onSuccess: (_, address) => onSent(address),
    onError: (error) => setError("email", { message: messageOf(error) }),
  })
  const submit = handleSubmit((values) => request.mutate(values.email))

  return (
    <FormScreen
      title="Sign in"
      footer={<Button label="Send code" busy={request.isPending} onPress={() => submit()} />}
    >
      <Intro
        icon={Mail}
        title="No password needed"
        message="We e-mail you a code. If you are new, that also creates your account."
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Text variant="muted">Your guest projects stay on this phone unless you copy them.</Text>
    </FormScreen>
  )
}
