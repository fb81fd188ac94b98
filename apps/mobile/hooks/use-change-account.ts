import type { Account, Endpoint } from "@fixvouch/api"
import { useMutation } from "@tanstack/react-query"
import type { z } from "zod"
import { changeAccount } from "@/session/change-account"
import { requireSession, useSession } from "./use-session"

/** A call to the server, whose answer becomes the account that every screen shows. */
export function useChangeAccount<Input extends z.ZodType<unknown, object>>(
  endpoint: Endpoint<Input, z.ZodType<Account>>,
  onSuccess?: (account: Account) => void,
) {
  const session = useSession()
  return useMutation({
    mutationFn: (input: z.input<Input>) => changeAccount(requireSession(session), endpoint, input),
    onSuccess,
  })
}
