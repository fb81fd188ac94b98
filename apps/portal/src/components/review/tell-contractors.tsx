import { isLive } from "@fixvouch/domain"
import { useMutation, useQuery } from "@tanstack/react-query"
import { Send, Share2 } from "lucide-react"
import { useState } from "react"
import { SendDialog } from "@/components/links/send-dialog"
import { ShareDialog } from "@/components/links/share-dialog"
import { Banner, Button } from "@/components/ui"
import { linksQuery, shareLinkAgain } from "@/data/links"
import { useProject } from "@/hooks/use-project"

/** Of the links on which work was returned, those whose contractor will not hear of it by e-mail. */
export function TellContractors({ linkIds }: { linkIds: string[] }) {
  const { project, records } = useProject()
  const { data: links = [] } = useQuery(linksQuery(project.id))
  const share = useMutation({ mutationFn: shareLinkAgain })
  const [sendingTo, setSendingTo] = useState<string>()
  const hasEmail = (contractorId: string) =>
    records.contractors.some(({ id, contactEmail }) => id === contractorId && contactEmail)
  const untold = links.filter(
    (link) => linkIds.includes(link.id) && !(isLive(link.state) && hasEmail(link.contractorId)),
  )

  return (
    <div className="flex flex-col gap-2 text-left">
      {untold.map((link) =>
        isLive(link.state) ? (
          <Banner
            key={link.id}
            action={
              <Button icon={Share2} disabled={share.isPending} onClick={() => share.mutate(link)}>
                Share again
              </Button>
            }
          >
            {link.contractorName} has returned work and no e-mail address.
          </Banner>
        ) : (
          <Banner
            key={link.id}
            action={
              <Button icon={Send} onClick={() => setSendingTo(link.contractorId)}>
                Send link
              </Button>
            }
          >
            {link.contractorName} has returned work on a link that has ended.
          </Banner>
        ),
      )}
      {share.data && <ShareDialog shared={share.data} onClose={share.reset} />}
      {sendingTo && <SendDialog contractorId={sendingTo} onClose={() => setSendingTo(undefined)} />}
    </div>
  )
}
