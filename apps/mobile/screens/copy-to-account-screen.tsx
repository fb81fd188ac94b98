import { countOf, progressOf } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { View } from "react-native"
import { ProjectGate } from "@/components/project/project-gate"
import { StepProgress } from "@/components/sync/step-progress"
import { UploadProgress } from "@/components/sync/upload-progress"
import {
  Banner,
  Button,
  EmptyState,
  Intro,
  ListRow,
  ScrollScreen,
  useConfirm,
} from "@/components/ui"
import { CloudCheck, CloudUpload, Images, Link2, Smartphone } from "@/components/ui/icons"
import { useCopyToAccount } from "@/hooks/use-copy-to-account"
import { type OpenProject, useProject } from "@/hooks/use-project"
import { useAccount } from "@/hooks/use-session"
import type { Routes, ScreenProps } from "@/navigation/routes"
import { awaitsSync } from "@/store/summary"

const TITLE = "Copy to account"

export function CopyToAccountScreen({ route: { params } }: ScreenProps<"CopyToAccount">) {
  return (
    <ProjectGate projectId={params.projectId} title={TITLE}>
      {(source) => <CopyToAccount source={source} resumed={params.start} />}
    </ProjectGate>
  )
}

interface CopyToAccountProps {
  source: OpenProject
  resumed: Routes["CopyToAccount"]["start"]
}

function CopyToAccount({ source, resumed }: CopyToAccountProps) {
  const navigation = useNavigation<ScreenProps<"CopyToAccount">["navigation"]>()
  const account = useAccount()
  const { copy, files, busy, start } = useCopyToAccount(source)
  const { name } = source.project

  const carryOn = useEffectEvent(start)
  useEffect(() => {
    if (!resumed) return
    navigation.setParams({ start: undefined })
    carryOn(resumed)
  }, [navigation, resumed])

  if (copy && !busy && !awaitsSync(copy)) {
    return <Copied name={name} copyId={copy.project.id} onAnother={() => start("another")} />
  }

  const items = countOf(progressOf(source.summary.counts).total, "item")
  const photos = countOf(source.photos.length, "photo")
  const label = copy && !busy ? "Carry on" : account ? "Copy" : "Sign in and copy"
  return (
    <ScrollScreen
      title={TITLE}
      subtitle={name}
      footer={
        <>
          {files && <StepProgress label="Preparing photos" {...files} />}
          {copy && awaitsSync(copy) && <CopyProgress copyId={copy.project.id} />}
          <Button label={label} busy={busy} onPress={() => start("once")} />
        </>
      }
    >
      <View className="gap-4 p-4">
        <Intro
          icon={CloudUpload}
          title="Take it online"
          message={`A copy goes into ${account?.email ?? "your account. Signing in is free and needs only an e-mail address"}.`}
        />
        {copy && !busy && (
          <Banner
            tone="warning"
            title="The copy is not all uploaded yet"
            message="It carries on from where it stopped."
            action={{ label: "Details", onPress: () => navigation.navigate("Sync") }}
          />
        )}
      </View>
      <ListRow icon={Images} title={`${items}, ${photos}`} subtitle="Uploaded with their markup." />
      <ListRow icon={Link2} title="Send links" subtitle="Contractors answer with photos." />
      <ListRow
        icon={Smartphone}
        title="The original stays on this phone"
        subtitle="A later change to one does not reach the other."
      />
    </ScrollScreen>
  )
}

function CopyProgress({ copyId }: { copyId: string }) {
  const opening = useProject(copyId)
  return opening.state === "open" && <UploadProgress photos={opening.project.photos} />
}

interface CopiedProps {
  name: string
  copyId: string
  onAnother: () => void
}

function Copied({ name, copyId, onAnother }: CopiedProps) {
  const navigation = useNavigation()
  const confirm = useConfirm()

  // The original looks the same, so it must not be left underneath to be edited by mistake.
  const open = () =>
    navigation.reset({
      routes: [{ name: "Projects" }, { name: "Project", params: { projectId: copyId } }],
    })

  async function copyAgain() {
    const confirmed = await confirm({
      title: "Make another copy?",
      message: "It becomes a separate project, beside the copy that you already have.",
      confirmLabel: "Make another copy",
    })
    if (confirmed) onAnother()
  }

  return (
    <ScrollScreen
      title={TITLE}
      subtitle={name}
      footer={
        <>
          <Button label="Open the copy" onPress={open} />
          <Button label="Copy again" variant="ghost" onPress={copyAgain} />
        </>
      }
    >
      <EmptyState
        icon={CloudCheck}
        title="Copied to your account"
        message="The copy is under My projects. The original stays on this phone."
      />
    </ScrollScreen>
  )
}
