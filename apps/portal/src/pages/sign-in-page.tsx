import { emailInput, signInCodeInput } from "@fixvouch/domain"
import mark from "@fixvouch/theme/mark.svg"
import { zodResolver } from "@hookform/resolvers/zod"
import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"
import { Button, Form, FormError, FormInput, SubmitButton } from "@/components/ui"
import { requestCode, signIn } from "@/data/session"
import { notify } from "@/lib/notices"

const emailForm = z.object({ email: emailInput })
const codeForm = z.object({
  code: z.string("Enter the code from the e-mail.").pipe(signInCodeInput),
})

export function SignInPage() {
  const [email, setEmail] = useState<string>()
  return (
    <main className="grid min-h-dvh place-items-center p-6">
      <title>Sign in · FixVouch</title>
      <div className="w-full max-w-88 pb-16">
        <img src={mark} alt="" className="mx-auto size-14 rounded-xl ring-1 ring-border" />
        <h1 className="mt-6 mb-2 text-center text-2xl font-semibold tracking-tight">
          {email ? "Check your e-mail" : "Sign in to FixVouch"}
        </h1>
        {email ? (
          <CodeStep email={email} onBack={() => setEmail(undefined)} />
        ) : (
          <EmailStep onSent={setEmail} />
        )}
      </div>
    </main>
  )
}

function EmailStep({ onSent }: { onSent: (email: string) => void }) {
  const form = useForm({ resolver: zodResolver(emailForm) })

  async function send({ email }: z.infer<typeof emailForm>) {
    await requestCode(email)
    onSent(email)
  }

  return (
    <Form form={form} onSubmit={send} className="flex flex-col gap-4">
      <p className="mb-4 text-center text-balance text-muted-foreground">
        Use the same address as in the app. We'll send you a code, so there is no password.
      </p>
      <FormInput
        name="email"
        label="E-mail address"
        type="email"
        autoComplete="email"
        autoFocus
        className="h-11"
      />
      <FormError />
      <SubmitButton className="h-11">Send code</SubmitButton>
    </Form>
  )
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const form = useForm({ resolver: zodResolver(codeForm) })
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => notify("A new code is on its way"),
  })

  return (
    <Form form={form} onSubmit={({ code }) => signIn(email, code)} className="flex flex-col gap-4">
      <p className="mb-4 text-center text-balance wrap-anywhere text-muted-foreground">
        We sent a 6-digit code to <span className="font-medium text-foreground">{email}</span>.
      </p>
      <FormInput
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="h-11 text-center text-lg tracking-[0.4em]"
      />
      <FormError />
      <SubmitButton className="h-11">Sign in</SubmitButton>
      <div className="flex justify-between text-muted-foreground">
        <Button variant="ghost" onClick={onBack}>
          Use another address
        </Button>
        <Button variant="ghost" busy={resend.isPending} onClick={() => resend.mutate()}>
          Send a new code
        </Button>
      </div>
    </Form>
  )
}
