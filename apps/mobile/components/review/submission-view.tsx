import {
  earlierReturns,
  formatInstant,
  isEditedSince,
  type PendingReview,
  personName,
  type Submission,
} from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { PhotoGrid } from "@/components/photo/photo-grid"
import { Banner, Icon, ListRow, Separator, Text } from "@/components/ui"
import { HardHat, type LucideIcon, NotebookText, Undo2 } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { evidenceOf } from "@/lib/evidence"
import { SideBySide } from "./side-by-side"

// A longer description would push the photos out of sight, so it is given in full below them.
const LONGEST_HEADING = 100

interface SubmissionViewProps {
  project: OpenProject
  review: PendingReview
}

/** The item as it stood when the work was submitted, beside the contractor's answer. */
export function SubmissionView({ project, review: { item, submission } }: SubmissionViewProps) {
  const navigation = useNavigation()
  const { description, location, notes } = submission.snapshot
  const isLong = description.length > LONGEST_HEADING
  const submitted = `Submitted ${formatInstant(submission.submittedAt)}`
  const returnedBy = ({ decidedAt, decidedBy }: Submission) =>
    `${personName(project.people, decidedBy)}, ${decidedAt && formatInstant(decidedAt)}`

  return (
    <ScrollView>
      <View className="gap-4 px-4 pt-2 pb-4">
        <View className="gap-0.5">
          <Text variant="heading" numberOfLines={isLong ? 2 : undefined} className="leading-6">
            #{item.number} {description}
          </Text>
          <Text className="text-muted-foreground">{location}</Text>
        </View>
        <SideBySide project={project} submissionId={submission.id} />

        <Remark
          icon={HardHat}
          title={submission.contractorName}
          byline={submission.note ? submitted : `${submitted}, with no note`}
          text={submission.note}
        />
        {earlierReturns(submission, project.submissions).map((round) => (
          <Remark
            key={round.id}
            icon={Undo2}
            title="Returned earlier"
            byline={returnedBy(round)}
            text={round.reason}
          >
            <PhotoGrid
              projectId={project.id}
              submissionId={round.id}
              name="Returned photo"
              pictures={evidenceOf(project, round.id).completion}
            />
          </Remark>
        ))}
        {isLong && <Remark icon={NotebookText} title="Description" text={description} />}
        {notes ? <Remark icon={NotebookText} title="Notes on the item" text={notes} /> : null}
        {isEditedSince(submission, item) && (
          <Banner
            title="The item has been edited since"
            message="This is how it stood when the work was submitted."
          />
        )}
      </View>
      <Separator />
      <ListRow
        title="Item and history"
        onPress={() => navigation.navigate("Item", { projectId: project.id, itemId: item.id })}
      />
    </ScrollView>
  )
}

interface RemarkProps {
  icon: LucideIcon
  title: string
  byline?: string
  text: string | null
  children?: ReactNode
}

function Remark({ icon, title, byline, text, children }: RemarkProps) {
  return (
    <View className="flex-row gap-3">
      <View className="size-9 items-center justify-center rounded-full bg-muted">
        <Icon as={icon} size={18} />
      </View>
      <View className="flex-1 gap-1.5">
        <View accessible>
          <Text variant="label" className="font-semibold">
            {title}
          </Text>
          {byline ? <Text variant="caption">{byline}</Text> : null}
        </View>
        {text ? <Text selectable>{text}</Text> : null}
        {children}
      </View>
    </View>
  )
}
