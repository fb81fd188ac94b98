import { portalPath } from "@fixvouch/api"
import { countOf, groupBy } from "@fixvouch/domain"
import type { NewWork, ReturnedWork } from "./mail-queries"

const DIGEST_LINES = 20

export function digestText(work: NewWork[], publicUrl: string) {
  const projects = [...groupBy(work, (one) => one.projectId)].map(([projectId, submitted]) => {
    const lines = submitted
      .slice(0, DIGEST_LINES)
      .map((one) => `- ${titleOf(one)}, from ${one.contractorName}`)
    if (submitted.length > lines.length) lines.push(`- and ${submitted.length - lines.length} more`)
    return [submitted[0]?.projectName, ...lines, publicUrl + portalPath(projectId)].join("\n")
  })
  return {
    subject: `${countOf(work.length, "new submission")} to review`,
    text: [
      "Contractors have submitted work. Review it in the FixVouch app or the web portal.",
      ...projects,
      "You get this e-mail at most once an hour. You can turn it off in the app's Settings.",
    ].join("\n\n"),
  }
}

/** `urls` lead to the live links that hold the items. A link's PIN is never in a mail. */
export function returnsText(projectName: string, work: ReturnedWork[], urls: string[]) {
  return {
    subject: `${projectName}: ${countOf(work.length, "item")} returned`,
    text: [
      `Your work at ${projectName} has been reviewed, and this needs another look.`,
      ...work.map((one) => `${titleOf(one)}\nReason: ${one.reason}`),
      urls.length > 0
        ? ["See the photos and submit again:", ...urls].join("\n")
        : "Ask the site manager for a new link to submit again.",
    ].join("\n\n"),
  }
}

function titleOf({ number, description, location }: NewWork | ReturnedWork): string {
  return `#${number} ${description} (${location})`.replace(/\s+/g, " ")
}
