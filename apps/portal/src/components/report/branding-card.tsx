import { mediaPath } from "@fixvouch/api"
import { brandOf } from "@fixvouch/report"
import { Badge, Card } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { useSession } from "@/hooks/use-session"
import { UPGRADE_HINT } from "@/lib/messages"

export function BrandingCard() {
  const { branding, subscribed } = brandOf(useProject().project, useSession().account)
  const { name, color, logoKey } = branding

  if (!subscribed) {
    return (
      <Card title="Branding" aside={<Badge>FixVouch Pro</Badge>}>
        <p className="text-muted-foreground">
          Subscribers' reports carry their own logo, company name and colour. {UPGRADE_HINT}
        </p>
      </Card>
    )
  }
  return (
    <Card title="Branding">
      <div className="flex items-center gap-3 font-medium wrap-anywhere empty:hidden">
        {logoKey && (
          <img
            src={mediaPath(logoKey, "thumb")}
            alt="Logo"
            className="h-10 max-w-28 rounded-md border object-contain"
          />
        )}
        {color && (
          <span
            role="img"
            aria-label={`Colour ${color}`}
            className="size-5 shrink-0 rounded-full border"
            style={{ background: color }}
          />
        )}
        {name}
      </div>
      <p className="text-muted-foreground">
        The logo, company name and colour are set on the Report screen of the FixVouch app.
      </p>
    </Card>
  )
}
