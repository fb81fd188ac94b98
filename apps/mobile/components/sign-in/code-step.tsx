import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { View } from "react-native"
import { Button, FormScreen, Intro, TextField } from "@/components/ui"
import { MailOpen } from "@/components/ui/icons"
import { useDevice } from "@/hooks/use-device"
import { messageOf, notify } from "@/lib/notify"

const CODE_DIGITS = 6

interface CodeStepProps {
  email: string
  onChangeAddress: () => void
  onSignedIn: () => void
}

export function CodeStep({ email, onChangeAddress, onSignedIn }: CodeStepProps) {
  const device = useDevice()
  const [code, setCode] = useState("")
  const [error, setError] = useState<string>()

  const signIn = useMutation({
    mutationFn: (digits: string) => device.signIn(email, digits),
    onError: (refusal) => setError(messageOf(refusal)),
  })
  const submit = (digits: string) => signIn.mutate(digits, { onSuccess: onSignedIn })

  // No `maxLength`: it would cut a pasted "123 456" short before the space could be dropped.
  function enter(text: string) {
    const digits = text.replace(/\D/g, "").slice(0, CODE_DIGITS)
    setCode(digits)
    setError(undefined)
    if (digits.length === CODE_DIGITS && digits !== code && !signIn.isPending) submit(digits)
  }

  const resend = useMutation({
    mutationFn: () => device.requestCode(email),
    onSuccess() {
      enter("")
      notify.success("A new code is on its way")
    },
  })

  return (
    <FormScreen
      title="Sign in"
      footer={
        <Button
          label="Continue"
          disabled={code.length < CODE_DIGITS}
          busy={signIn.isPending}
          onPress={() => submit(code)}
        />
      }
    >
      <Intro icon={MailOpen} title="Check your e-mail" message={`We sent a code to ${email}.`} />
      <TextField
        label="Code"
        hint="6 digits. It works once, for 10 minutes."
        error={error}
        value={code}
        onChangeText={enter}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="text-center text-[28px] font-semibold tracking-[8px]"
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Send a new code"
          variant="secondary"
          className="grow"
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button
          label="Change address"
          variant="secondary"
          className="grow"
          onPress={onChangeAddress}
        />
      </View>
    </FormScreen>
  )
}
