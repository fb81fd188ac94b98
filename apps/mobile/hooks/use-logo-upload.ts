import { useMutation } from "@tanstack/react-query"
import { pickLogo } from "@/lib/photo-library"
import { prepareLogo } from "@/lib/prepare-photo"
import { logoOf } from "@/store/photo-folder"
import { requireSession, useSession } from "./use-session"

/** Lets the user pick a logo, and keeps the server's copy of it for reports made offline. */
export function useLogoUpload(brandOwnerId: string, onUploaded: (logoKey: string) => void) {
  const session = useSession()
  return useMutation({
    async mutationFn() {
      const { api, sync } = requireSession(session)
      const picked = await pickLogo()
      if (!picked) return
      const { remoteKey } = await api.uploadImage({ brandOwnerId }, await prepareLogo(picked))
      await sync.downloads.fetch(logoOf(remoteKey), "print")
      onUploaded(remoteKey)
    },
  })
}
