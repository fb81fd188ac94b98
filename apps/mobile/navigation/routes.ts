import type { PlanLimit, Project, ProjectInput } from "@fixvouch/domain"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { Owner } from "@/store/new-rows"
import type { PendingAction } from "./pending-action"

/** Every screen with its params. They are plain data, so that a pending action can store them. */
export type Routes = {
  Projects: undefined
  NewProject: { owner: Pick<Project, "ownerType" | "ownerId">; typed?: ProjectInput }
  EditProject: { projectId: string }
  Project: { projectId: string }

  Camera: { projectId: string }
  ItemEditor: { projectId: string; itemId: string }
  Item: { projectId: string; itemId: string }
  Markup: { projectId: string; photoId: string }
  /** With `submissionId` it shows that submission's evidence, not the item's photos of today. */
  PhotoViewer: { projectId: string; photoId: string; submissionId?: string }

  SendLink: { projectId: string; itemIds?: string[] }
  Links: { projectId: string }
  Review: { projectId: string; itemId?: string }
  CopyToAccount: { projectId: string }
  Sync: undefined

  Report: { projectId: string }

  SignIn: { pending?: PendingAction; codeSentTo?: string } | undefined
  Settings: undefined
  DeleteAccount: undefined
  Company: undefined
  Members: { companyId: string }
  Paywall: { reason: PlanLimit | "branding"; owner: Owner; pending: PendingAction } | undefined
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
