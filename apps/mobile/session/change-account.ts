import type { Account, Api, Endpoint } from "@fixvouch/api"
import type { z } from "zod"
import type { Sync } from "../sync/sync"

export interface Connection {
  api: Api
  sync: Sync
}

/** Makes a call that answers with the account. A new plan or role changes what can sync. */
export async function changeAccount<Input extends z.ZodType<unknown, object>>(
  { api, sync }: Connection,
  endpoint: Endpoint<Input, z.ZodType<Account>>,
  input: z.input<Input>,
): Promise<Account> {
  const account = await api.call(endpoint, input)
  sync.setAccount(account)
  void sync.inBackground()
  return account
}
