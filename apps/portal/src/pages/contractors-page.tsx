import { can, currentContractors } from "@fixvouch/domain"
import { HardHat, Plus } from "lucide-react"
import { useState } from "react"
import { ContractorDialog } from "@/components/contractors/contractor-dialog"
import { ContractorRow } from "@/components/contractors/contractor-row"
import { Button, EmptyState, Page, PageBody, Table } from "@/components/ui"
import { useProject } from "@/hooks/use-project"

export function ContractorsPage() {
  const { records, role } = useProject()
  const [adding, setAdding] = useState(false)
  const contractors = currentContractors(records.contractors)
  const add = can(role, "edit") && (
    <Button variant="primary" icon={Plus} onClick={() => setAdding(true)}>
      New contractor
    </Button>
  )

  return (
    <Page title="Contractors" actions={contractors.length > 0 && add}>
      {contractors.length === 0 ? (
        <EmptyState
          icon={HardHat}
          title="No contractors yet"
          message="The trades that work on this site are listed here. They need no account."
        >
          {add}
        </EmptyState>
      ) : (
        <PageBody>
          <Table label="Contractors" headings={["Name", "Progress", "Overdue"]} hasActions>
            {contractors.map((contractor) => (
              <ContractorRow key={contractor.id} contractor={contractor} />
            ))}
          </Table>
        </PageBody>
      )}
      {adding && <ContractorDialog onClose={() => setAdding(false)} />}
    </Page>
  )
}
