import { useQuery } from "@tanstack/react-query"
import { Outlet } from "react-router"
import { Banner, QueryState } from "@/components/ui"
import { sessionQuery } from "@/data/session"
import { SessionContext } from "@/hooks/use-session"
import { messageOf } from "@/lib/messages"
import { SignInPage } from "@/pages/sign-in-page"
import { Sidebar } from "./sidebar"

/** Sign-in takes the place of any page, so the address that was asked for is never left. */
export function Frame() {
  const session = useQuery(sessionQuery)
  if (session.data === null) return <SignInPage />
  if (!session.data)
    return (
      <main className="flex h-dvh">
        <QueryState query={session} />
      </main>
    )

  return (
    <SessionContext value={session.data}>
      <div className="flex h-dvh max-sm:flex-col">
        <Sidebar />
        <main className="flex min-h-0 min-w-0 flex-1 flex-col">
          <Outlet />
          {session.isError && (
            <Banner tone="warning" className="rounded-none px-4 lg:px-6">
              {messageOf(session.error)}
            </Banner>
          )}
        </main>
      </div>
    </SessionContext>
  )
}
