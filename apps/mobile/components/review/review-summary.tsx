import { countOf, type Submission } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { View } from "react-native"
import { Button, EmptyState, ListRow, ListSection } from "@/components/ui"
import { CheckCheck, Inbox, Send, Share2 } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import type { LinkReturns } from "@/hooks/use-returns"
import { useShareAgain } from "@/hooks/use-share-again"

interface ReviewSummaryProps {
  project: OpenProject
  decided: Submission[]
  returns: LinkReturns[]
  waiting: number
}

/** What a review came to, and how each contractor hears of returned work. */
export function ReviewSummary({ project, decided, returns, waiting }: ReviewSummaryProps) {
  if (decided.length === 0) {
    return (
      <EmptyState
        icon={Inbox}
        title="Nothing to review"
        message="Work that a contractor submits through a link waits here."
      />
    )
  }

  const accepted = decided.filter(({ decision }) => decision === "accepted").length
  return (
    <>
      <EmptyState
        icon={CheckCheck}
        title={waiting > 0 ? `${waiting} still waiting` : "All reviewed"}
        message={`${accepted} accepted, ${decided.length - accepted} returned`}
      />
      {returns.length > 0 && (
        <ListSection title="Returned work">
          {returns.map((ofLink) => (
            <ReturnsRow key={ofLink.linkId} project={project} returns={ofLink} />
          ))}
        </ListSection>
      )}
    </>
  )
}

interface ReturnsRowProps {
  project: OpenProject
  returns: LinkReturns
}

function ReturnsRow({ project, returns }: ReturnsRowProps) {
  const { linkId, contractorName, itemIds, mailed, ended } = returns
  const navigation = useNavigation()
  const shareAgain = useShareAgain(project.project)
  const title = `${countOf(itemIds.length, "item")} to ${contractorName}`

  if (mailed) return <ListRow title={title} subtitle="They get the reasons by e-mail." />

  const why = ended
    ? "Their link has ended, so they need a new one."
    : "They have no e-mail address here, so let them know."
  return (
    <>
      <ListRow title={title} subtitle={why} />
      <View className="px-4 pb-3">
        {ended ? (
          <Button
            label="Send a new link"
            icon={Send}
            onPress={() => navigation.navigate("SendLink", { projectId: project.id, itemIds })}
          />
        ) : (
          <Button
            label="Share again"
            icon={Share2}
            variant={shareAgain.isSuccess ? "secondary" : "primary"}
            busy={shareAgain.isPending}
            onPress={() => shareAgain.mutate({ linkId, returned: itemIds.length })}
          />
        )}
      </View>
    </>
  )
}
