import { BrandingCard } from "@/components/report/branding-card"
import { DownloadCard } from "@/components/report/download-card"
import { ContentsCard, LayoutCard } from "@/components/report/option-cards"
import { Page, PageBody } from "@/components/ui"
import { useReportOptions } from "@/hooks/use-report-options"

export function ReportPage() {
  const [options, changeOptions] = useReportOptions()
  return (
    <Page title="Report">
      <PageBody className="grid grid-cols-1 *:flex *:flex-col *:gap-4 @4xl:grid-cols-[1fr_21rem]">
        <div>
          <ContentsCard options={options} onChange={changeOptions} />
          <LayoutCard options={options} onChange={changeOptions} />
        </div>
        <div>
          <DownloadCard options={options} />
          <BrandingCard />
        </div>
      </PageBody>
    </Page>
  )
}
