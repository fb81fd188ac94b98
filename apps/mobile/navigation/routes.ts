import type { Link } from "@fixvouch/api"
import type { LinkChoices, Photo, PlanLimit, ProjectInput } from "@fixvouch/domain"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { Carried } from "@/store/draft-actions"
import type { Owner } from "@/store/owner"
import type { PendingAction } from "./pending-action"

export interface CaptureParams {
  projectId: string
  /** A new item has its id from the start, though nothing is stored before a photo or a letter. */
  itemId: string
  carried?: Carried
  /** Stays on from one item to the next. */
  torch?: boolean
  /** Set when the paywall came between her and the photo library. */
  openLibrary?: boolean
}

/** Every screen with its params. They are plain data, so that a pending action can store them. */
export type Routes = {
  Projects: undefined
  NewProject: { owner: Owner; typed?: ProjectInput }
  EditProject: { projectId: string }
  /** `restoreIds` are deleted items whose restoring the paywall interrupted. */
  Project: { projectId: string; restoreIds?: string[] }

  /** `closing` takes the after photo of work that is closed on site. */
  Camera: CaptureParams & { closing?: boolean }
  ItemEditor: CaptureParams
  Item: { projectId: string; itemId: string }
  Markup: { projectId: string; photoId: string }
  /** With `submissionId` it shows that submission's evidence, not the item's photos of today. */
  PhotoViewer: { projectId: string; photoId: string; submissionId?: string }

  SendLink: { projectId: string } & Partial<LinkChoices>
  /** `text` is for the share sheet, and `pin` for the sender's eyes only. */
  ShareLink: { link: Link; url: string; text: string; pin?: string | null }
  Links: { projectId: string }
  AddLinkItems: { link: Link }
  Review: { projectId: string; itemId?: string }
  /** `shown` is the place of the picture that each side starts on. */
  Compare: { projectId: string; submissionId: string; shown: Record<Photo["kind"], number> }
  /** `start` carries on after signing in or paying. Only "another" makes a second copy. */
  CopyToAccount: { projectId: string; start?: "once" | "another" }
  Sync: undefined

  Report: { projectId: string }
  ReportPreview: undefined
  Branding: { projectId: string }

  SignIn: { pending?: PendingAction; email?: string; codeSent?: boolean } | undefined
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
