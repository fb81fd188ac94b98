import type { Tone } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { View } from "react-native"
import { Banner, Button, FirstFew, Icon, ListRow, MenuSheet } from "@/components/ui"
import { ArrowUpRight, Clock, Ellipsis } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { useRemedies } from "@/hooks/use-remedies"
import type { Cause, Holdup } from "@/lib/holdups"

/** Where there is no title, the server's own sentence is the title. */
const EXPLANATIONS: Record<Cause, { tone: Tone; title?: string; advice: string }> = {
  limit: { tone: "warning", advice: "This work syncs once there is room." },
  deleted: { tone: "warning", advice: "Restore it to keep your changes." },
  role: { tone: "warning", advice: "This work syncs if an admin changes your role." },
  invalid: { tone: "danger", advice: "Put it right, and it syncs." },
  fileGone: { tone: "danger", advice: "Take the photo again, or discard it." },
  failed: { tone: "danger", title: "Upload failed", advice: "The app keeps trying too." },
  waiting: {
    tone: "neutral",
    title: "Waiting to sync",
    advice: "There is nothing that you need to do.",
  },
}

interface HoldupGroupProps {
  project: OpenProject
  holdup: Holdup
}

/** Why some work is not sent, which work it is, and what to do. */
export function HoldupGroup({ project, holdup }: HoldupGroupProps) {
  const navigation = useNavigation()
  const remediesFor = useRemedies(project, holdup)
  const [chosenId, setChosenId] = useState<string>()

  const { cause, problem, work } = holdup
  const { tone, title, advice } = EXPLANATIONS[cause]
  const reason = problem?.code === "offline" ? "The connection dropped." : (problem?.message ?? "")
  const chosen = work.find(({ id }) => id === chosenId)

  return (
    <View className="pb-2">
      <Banner
        tone={tone}
        icon={cause === "waiting" ? Clock : undefined}
        title={title ?? reason}
        message={title ? `${reason} ${advice}`.trim() : advice}
        className="mx-4"
      />
      <FirstFew>
        {work.map((piece) => (
          <ListRow
            key={piece.id}
            title={piece.title}
            subtitle={piece.detail}
            trailing={<Icon as={Ellipsis} className="text-muted-foreground" />}
            onPress={() => setChosenId(piece.id)}
          />
        ))}
      </FirstFew>
      {cause !== "waiting" && (
        <View className="flex-row gap-2 px-4 pb-2">
          {remediesFor(work).map(({ label, icon, destructive, onPress }) => (
            <Button
              key={label}
              label={destructive && work.length > 1 ? `${label} all` : label}
              icon={icon}
              variant={destructive ? "secondary" : "primary"}
              className="flex-1"
              onPress={() => onPress()}
            />
          ))}
        </View>
      )}
      {chosen && (
        <MenuSheet
          title={chosen.title}
          onClose={() => setChosenId(undefined)}
          actions={[
            chosen.item !== undefined && {
              label: "Open item",
              icon: ArrowUpRight,
              onPress: () =>
                navigation.navigate("Item", { projectId: project.id, itemId: chosen.id }),
            },
            ...remediesFor([chosen]),
          ]}
        />
      )}
    </View>
  )
}
