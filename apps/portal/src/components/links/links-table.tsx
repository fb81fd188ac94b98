import type { Link } from "@fixvouch/api"
import {
  can,
  formatDay,
  formatInstant,
  isLive,
  LINK_STATE_LABELS,
  LINK_STATE_TONES,
  personName,
} from "@fixvouch/domain"
import { KeyRound } from "lucide-react"
import { Badge, ProgressBar, Table } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { LinkMenu } from "./link-menu"

const HEADINGS = ["Contractor", "Items", "State", "Expiry", "Last opened"]

export function LinksTable({ links }: { links: Link[] }) {
  const liveFirst = links.toSorted((a, b) => Number(isLive(b.state)) - Number(isLive(a.state)))
  return (
    <Table label="Links" headings={HEADINGS} hasActions>
      {liveFirst.map((link) => (
        <LinkRow key={link.id} link={link} />
      ))}
    </Table>
  )
}

function LinkRow({ link }: { link: Link }) {
  const { role, people } = useProject()
  const { contractorName, state, doneCount, itemCount, lastOpenedAt } = link
  return (
    <tr>
      <td className="min-w-36 wrap-anywhere">
        <p className="line-clamp-3 font-medium">{contractorName}</p>
        <p className="text-xs text-muted-foreground @max-3xl:hidden">
          Sent {formatDay(link.createdAt)} by {personName(people, link.createdBy)}
        </p>
      </td>
      <td className="w-1/6">
        <p className="mb-1.5 text-xs whitespace-nowrap text-muted-foreground">
          {doneCount} of {itemCount} done
        </p>
        <ProgressBar
          label={`Done by ${contractorName}`}
          percent={itemCount && (doneCount * 100) / itemCount}
        />
      </td>
      <td>
        <div className="flex items-center gap-2">
          <Badge tone={LINK_STATE_TONES[state]}>{LINK_STATE_LABELS[state]}</Badge>
          {link.hasPin && (
            <KeyRound role="img" className="text-muted-foreground">
              <title>Has a PIN</title>
            </KeyRound>
          )}
        </div>
      </td>
      <td className="whitespace-nowrap">{formatDay(link.expiresAt)}</td>
      <td className="min-w-30 text-muted-foreground @3xl:whitespace-nowrap">
        {lastOpenedAt ? formatInstant(lastOpenedAt) : "Never"}
      </td>
      <td className="w-0">{isLive(state) && can(role, "sendLinks") && <LinkMenu link={link} />}</td>
    </tr>
  )
}
