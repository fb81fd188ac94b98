import {
  formatInstant,
  historyOf,
  type HistoryStep,
  type Item,
  NO_COMPLETION_PHOTOS,
  type Tone,
} from "@fixvouch/domain"
import { View } from "react-native"
import { PhotoGrid } from "@/components/photo/photo-grid"
import { Badge, Icon, ListSection, Text, TONES } from "@/components/ui"
import {
  Camera,
  Check,
  FileInput,
  Link2Off,
  type LucideIcon,
  Plus,
  RotateCcw,
  Send,
  Undo2,
} from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { cn } from "@/lib/cn"
import { PHOTO_NAMES, photosOf } from "@/lib/item-photos"

const STEP_LOOKS: Record<HistoryStep["kind"], { icon: LucideIcon; tone: Tone }> = {
  created: { icon: Plus, tone: "neutral" },
  imported: { icon: FileInput, tone: "neutral" },
  sent: { icon: Send, tone: "info" },
  withdrawn: { icon: Link2Off, tone: "neutral" },
  submitted: { icon: Camera, tone: "warning" },
  returned: { icon: Undo2, tone: "danger" },
  accepted: { icon: Check, tone: "success" },
  closed: { icon: Check, tone: "success" },
  reopened: { icon: RotateCcw, tone: "neutral" },
}

interface ItemHistoryProps {
  project: OpenProject
  item: Item
}

export function ItemHistory({ project, item }: ItemHistoryProps) {
  const isIts = ({ itemId }: { itemId: string }) => itemId === item.id
  const records = {
    item,
    events: project.events.filter(isIts),
    submissions: project.submissions.filter(isIts),
    photos: photosOf(project, item.id, "completion"),
  }
  const steps = historyOf(records, project.people)

  return (
    <ListSection title="History">
      <View className="px-4 pt-2">
        {steps.map((step, index) => (
          <Step
            key={index}
            projectId={project.id}
            step={step}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
    </ListSection>
  )
}

interface StepProps {
  projectId: string
  step: HistoryStep
  isLast: boolean
}

function Step({ projectId, step, isLast }: StepProps) {
  const { icon, tone } = STEP_LOOKS[step.kind]
  const submissionId = step.photos[0]?.submissionId
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className={cn("size-8 items-center justify-center rounded-full", TONES[tone].tint)}>
          <Icon as={icon} size={16} className={TONES[tone].text} />
        </View>
        {!isLast && <View className="w-px flex-1 bg-border" />}
      </View>
      <View className={cn("flex-1 gap-2 pt-1", !isLast && "pb-5")}>
        <View accessible>
          <Text className="font-medium">{step.title}</Text>
          <Text variant="muted">
            {[step.by, formatInstant(step.at)].filter(Boolean).join(" · ")}
          </Text>
          {step.text ? <Text className="pt-1">{step.text}</Text> : null}
        </View>
        {submissionId ? (
          <PhotoGrid
            projectId={projectId}
            pictures={step.photos}
            name={PHOTO_NAMES.completion}
            submissionId={submissionId}
          />
        ) : (
          step.kind === "submitted" && <Badge tone="warning" label={NO_COMPLETION_PHOTOS} />
        )}
      </View>
    </View>
  )
}
