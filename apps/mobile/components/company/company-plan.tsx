import type { Company } from "@fixvouch/api"
import { can } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { Banner } from "@/components/ui"
import { Crown, Gauge } from "@/components/ui/icons"
import { describeUsage } from "@/lib/plan-text"

interface CompanyPlanProps {
  company: Company
}

export function CompanyPlan({ company: { usage, role } }: CompanyPlanProps) {
  const navigation = useNavigation()
  if (usage.unlimited) {
    const message = "An admin subscribes, so the company has no limits."
    return <Banner icon={Crown} title="FixVouch Pro" message={message} className="mx-4 mt-2" />
  }

  const upgrade = { label: "Upgrade", onPress: () => navigation.navigate("Paywall") }
  return (
    <Banner
      icon={Gauge}
      title="Free plan"
      message={`${describeUsage(usage)}, shared with the longest-standing admin.`}
      action={can(role, "manageCompany") ? upgrade : undefined}
      className="mx-4 mt-2"
    />
  )
}
