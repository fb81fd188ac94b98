import axios from "axios"
import { phoneServices } from "@/services/phone-services"
import { openSqliteStorage } from "@/store/sqlite-storage"
import { createFakeBilling } from "../../../../dev/billing/fake-billing"
import { nodeSqlite } from "./node-sqlite"
import { server } from "./server"

/** The phone's services, with stand-ins for those that need native code or a store. */
export function testServices() {
  const databases = new Map()
  let token = null
  return {
    ...phoneServices(),
    http: axios.create({ baseURL: server.url, adapter: "http", proxy: false }),
    accountStorage: {
      open(userId) {
        if (!databases.has(userId)) databases.set(userId, nodeSqlite())
        return openSqliteStorage(databases.get(userId))
      },
      erase: async (userId) => void databases.delete(userId),
    },
    sessionToken: {
      load: async () => token,
      save: async (saved) => void (token = saved),
      clear: async () => void (token = null),
    },
    billing: createFakeBilling(async () => "Pay"),
  }
}
