import type { Company, Membership } from "@fixvouch/api"
import { can, foldText, ROLE_LABELS } from "@fixvouch/domain"
import { useState } from "react"
import { View } from "react-native"
import { Avatar, Badge, ListRow, ListSection, QueryState, SearchField, Text } from "@/components/ui"
import { useMembers } from "@/hooks/use-members"
import { useAccount } from "@/hooks/use-session"
import { MemberSheet } from "./member-sheet"

const SEARCH_FROM = 10
const SECTIONS = [
  { status: "active", title: "Members" },
  { status: "invited", title: "Invited" },
]

interface MemberListProps {
  company: Company
}

export function MemberList({ company }: MemberListProps) {
  const query = useMembers(company.id)
  const [search, setSearch] = useState("")
  const [openId, setOpenId] = useState<string | null>(null)
  const members = query.data ?? []
  const open = members.find(({ id }) => id === openId)
  const isAdmin = can(company.role, "manageCompany")

  const matches = members.filter(({ displayName, email }) =>
    foldText(`${displayName ?? ""} ${email}`).includes(foldText(search.trim())),
  )
  const sections = SECTIONS.map(({ status, title }) => ({
    title,
    rows: matches.filter((member) => member.status === status),
  })).filter(({ rows }) => rows.length > 0)

  return (
    <QueryState query={query}>
      {() => (
        <>
          {(members.length >= SEARCH_FROM || search !== "") && (
            <View className="px-4 pt-3">
              <SearchField label="Search members" value={search} onChangeText={setSearch} />
            </View>
          )}
          {sections.length === 0 && (
            <Text variant="muted" className="p-4">
              Nobody matches your search.
            </Text>
          )}
          {sections.map(({ title, rows }) => (
            <ListSection key={title} title={`${title} (${rows.length})`}>
              {rows.map((member) => (
                <MemberRow
                  key={member.id}
                  member={member}
                  onPress={isAdmin ? () => setOpenId(member.id) : undefined}
                />
              ))}
            </ListSection>
          ))}
          {open && (
            <MemberSheet companyId={company.id} member={open} onClose={() => setOpenId(null)} />
          )}
        </>
      )}
    </QueryState>
  )
}

interface MemberRowProps {
  member: Membership
  onPress?: () => void
}

function MemberRow({ member: { userId, displayName, email, role }, onPress }: MemberRowProps) {
  const isYou = useAccount()?.id === userId
  const name = displayName ?? email
  return (
    <ListRow
      accessible
      leading={<Avatar name={name} />}
      title={isYou ? `${name} (you)` : name}
      subtitle={displayName && email}
      trailing={<Badge label={ROLE_LABELS[role]} tone={role === "admin" ? "info" : "neutral"} />}
      onPress={onPress}
    />
  )
}
