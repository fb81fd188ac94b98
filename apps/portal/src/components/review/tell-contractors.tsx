import { hearsOfReturns, isLive } from "@fixvouch/domain"
import { useMutation, useQuery } from "@tanstack/react-query"
import { Send, Share2 } from "lucide-react"
import { useState } from "react"
import { SendDialog } from "@/components/links/send-dialog"
import { ShareDialog } from "@/components/links/share-dialog"
import { Banner, Button } from "@/components/ui"
import { linksQuery, shareLinkAgain } from "@/data/links"
import { useProject } from "@/hooks/use-project"

/** Of the links with returned work, those whose contractor will not hear of it by e-mail. */
export function TellContractors({ linkIds }: { linkIds: string[] }) {
  const { project, records } = useProject()
  const { data: links = [] } = useQuery(linksQuery(project.id))
  const share = useMutation({ mutationFn: shareLinkAgain })
  const [sendingTo, setSendingTo] = useState<string>()
  const untold = links.filter(
    (link) => linkIds.includes(link.id) && !hearsOfReturns(link, records.contractors),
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
            {link.contractorName} has no e-mail address, so has not heard of the work you returned.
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
            {link.contractorName} needs a new link for the work you returned.
          </Banner>
        ),
      )}
      {share.data && (
        <ShareDialog
          shared={share.data}
          returned={linkIds.filter((id) => id === share.data.link.id).length}
          onClose={share.reset}
        />
      )}
      {sendingTo && <SendDialog contractorId={sendingTo} onClose={() => setSendingTo(undefined)} />}
    </div>
  )
}
