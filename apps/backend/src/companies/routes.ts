import { endpoints } from "@fixvouch/api"
import { thenReadAccount } from "../accounts/read-account"
import { userRoute } from "../http/route"
import { answerInvitation, inviteMember } from "./invitations"
import { changeRole, leaveCompany, listMembers, removeMember } from "./members"
import { moveProject } from "./move-project"
import { createCompany, deleteCompany, renameCompany } from "./operations"

export const companyRoutes = [
  userRoute(endpoints.createCompany, thenReadAccount(createCompany)),
  userRoute(endpoints.renameCompany, thenReadAccount(renameCompany)),
  userRoute(endpoints.deleteCompany, thenReadAccount(deleteCompany)),
  userRoute(endpoints.leaveCompany, thenReadAccount(leaveCompany)),
  userRoute(endpoints.listMembers, listMembers),
  userRoute(endpoints.changeRole, thenReadAccount(changeRole)),
  userRoute(endpoints.removeMember, thenReadAccount(removeMember)),
  userRoute(endpoints.answerInvitation, thenReadAccount(answerInvitation)),
  userRoute(endpoints.inviteMember, inviteMember),
  userRoute(endpoints.moveProject, moveProject),
]
