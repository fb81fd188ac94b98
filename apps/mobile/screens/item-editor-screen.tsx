import { useRef, useState } from "react"
import { View } from "react-native"
import { EditorPhotos } from "@/components/item/editor-photos"
import { ItemFields, type ItemFieldsHandle } from "@/components/item/item-fields"
import { ProjectGate } from "@/components/project/project-gate"
import { Banner, Button, FormScreen, IconButton } from "@/components/ui"
import { Camera, Trash2 } from "@/components/ui/icons"
import { useEditorExits } from "@/hooks/use-editor-exits"
import { useItemForm } from "@/hooks/use-item-form"
import { usePhotoIntake } from "@/hooks/use-photo-intake"
import type { OpenProject } from "@/hooks/use-project"
import type { CaptureParams, ScreenProps } from "@/navigation/routes"

export function ItemEditorScreen({ route: { params } }: ScreenProps<"ItemEditor">) {
  return (
    <ProjectGate projectId={params.projectId} title="Item">
      {(project) => <ItemEditor key={params.itemId} project={project} params={params} />}
    </ProjectGate>
  )
}

interface ItemEditorProps {
  project: OpenProject
  params: CaptureParams
}

function ItemEditor({ project, params }: ItemEditorProps) {
  const form = useItemForm(project, params)
  const intake = usePhotoIntake(project, "ItemEditor", params)
  const exits = useEditorExits(project, params, form)
  const fields = useRef<ItemFieldsHandle>(null)
  // Fixed on opening, so that the screen does not shift as she types or as it slides away.
  const [opened] = useState(form.item)

  function save(onward: "done" | "next") {
    if (exits.leaving) return
    const faulty = form.check()
    if (faulty) fields.current?.focus(faulty)
    else exits.save(onward)
  }

  return (
    <FormScreen
      title={opened ? `Edit item ${opened.number}` : "New item"}
      subtitle={form.draft && !form.failure ? "Draft saved on this phone" : project.project.name}
      action={
        form.draft && (
          <IconButton
            icon={Trash2}
            label="Discard draft"
            disabled={intake.arriving > 0}
            onPress={exits.discard}
          />
        )
      }
      footer={
        <>
          {form.failure && <Banner tone="danger" title={form.failure.message} />}
          {!opened ? (
            <View className="flex-row gap-2">
              <Button
                label="Save"
                variant="secondary"
                className="grow"
                onPress={() => save("done")}
              />
              <Button
                label="Save and next"
                icon={Camera}
                className="shrink grow-2"
                onPress={() => save("next")}
              />
            </View>
          ) : (
            <Button label="Done" onPress={() => save("done")} />
          )}
        </>
      }
    >
      {opened?.status === "returned" && (
        <Banner
          title="This work was returned"
          message="Changing its details takes it off its link, so send it again afterwards."
        />
      )}
      <EditorPhotos intake={intake} params={params} />
      <ItemFields ref={fields} project={project} form={form} />
    </FormScreen>
  )
}
