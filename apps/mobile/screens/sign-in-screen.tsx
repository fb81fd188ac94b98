import { CodeStep } from "@/components/sign-in/code-step"
import { EmailStep } from "@/components/sign-in/email-step"
import { useAccount } from "@/hooks/use-session"
import { useSurviveRestart } from "@/hooks/use-survive-restart"
import { resume } from "@/navigation/pending-action"
import type { ScreenProps } from "@/navigation/routes"

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const account = useAccount()
  const { pending, email = account?.email ?? "", codeSent } = route.params ?? {}
  useSurviveRestart(route)

  return codeSent ? (
    <CodeStep
      email={email}
      onChangeAddress={() => navigation.setParams({ codeSent: false })}
      onSignedIn={() => navigation.dispatch(resume(pending))}
    />
  ) : (
    <EmailStep email={email} onSent={(to) => navigation.setParams({ email: to, codeSent: true })} />
  )
}
