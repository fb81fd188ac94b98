import type { Account } from "@fixvouch/api"
import { useNavigation } from "@react-navigation/native"
import { Icon, ListRow, ListSection, Spinner } from "@/components/ui"
import { CreditCard, Crown, ExternalLink, Gauge, RotateCcw } from "@/components/ui/icons"
import { useManageSubscription, useRestorePurchases, useStoreStatus } from "@/hooks/use-billing"
import { describeRenewal, describeUsage, PERIODS, STORE_NAME } from "@/lib/plan-text"

const AFTER_PRO = "Without Pro, all your work stays editable. Only new work meets the free limits."

interface PlanSectionProps {
  account: Account | null
}

export function PlanSection({ account }: PlanSectionProps) {
  return account?.isPro ? <ProPlan account={account} /> : <FreePlan account={account} />
}

function FreePlan({ account }: PlanSectionProps) {
  const navigation = useNavigation()
  const ended = account && describeRenewal(account)
  return (
    <ListSection title="Subscription" note={ended ? AFTER_PRO : undefined}>
      <ListRow icon={Gauge} title="Free plan" subtitle={account && describeUsage(account.usage)} />
      <ListRow
        icon={Crown}
        title="Upgrade to Pro"
        subtitle={ended ?? "No limits, and your logo on reports"}
        onPress={() => navigation.navigate("Paywall")}
      />
      {account && <RestoreRow />}
    </ListSection>
  )
}

function ProPlan({ account }: { account: Account }) {
  const status = useStoreStatus()
  const manage = useManageSubscription()
  const isBought = account.proState !== "granted"
  const renews = account.proState === "renewing"
  return (
    <ListSection title="Subscription" note={renews ? undefined : AFTER_PRO}>
      <ListRow
        icon={Crown}
        title={isBought && status ? `FixVouch Pro · ${PERIODS[status.plan].label}` : "FixVouch Pro"}
        subtitle={describeRenewal(account)}
      />
      {isBought && (
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          subtitle={`${renews ? "Change or cancel" : "Resume"} it in ${STORE_NAME}`}
          trailing={<Icon as={ExternalLink} className="text-muted-foreground" />}
          onPress={() => manage.mutate()}
        />
      )}
      <RestoreRow />
    </ListSection>
  )
}

function RestoreRow() {
  const restore = useRestorePurchases()
  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      disabled={restore.isPending}
      trailing={restore.isPending ? <Spinner /> : null}
      onPress={() => restore.mutate()}
    />
  )
}
