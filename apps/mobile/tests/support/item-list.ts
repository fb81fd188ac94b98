import { screen, waitFor } from "@testing-library/react-native"
import { editItems } from "@/store/item-actions"
import { addContractor } from "@/store/project-actions"
import { launchApp } from "./launch-app"
import { seedItem, seedProject } from "./records"
import { press } from "./user"

/** A guest's project of four items, open on 10 March 2027. The first is accepted. */
export async function openWalkedProject() {
  const phone = await launchApp({ services: { now: () => new Date(2027, 2, 10, 9) } })
  const project = await seedProject(phone.store())
  const contractorId = await addContractor(project, {
    name: "Novak Tiling",
    trade: null,
    contactEmail: null,
  })
  const ids = []
  for (const values of [
    {
      description: "Cracked tile",
      location: "Flat 2, Bathroom",
      contractorId,
      dueDate: "2027-03-01",
    },
    {
      description: "Loose socket",
      location: "Flat 10, Hall",
      priority: "critical",
      dueDate: "2027-03-09",
    },
    { description: "Stained façade", location: "Flat 2 > Balcony", dueDate: "2027-03-10" },
    { description: "Missing grout", location: "Flat 2, Bathroom", contractorId },
  ]) {
    ids.push(await seedItem(project, values))
  }
  await editItems(project, [ids[0]], { closed: true })
  await press(/Harbour View/)
  await seeNumbers([4, 3, 2, 1])
  return { phone, project, ids }
}

/** From top to bottom. The list reuses its rows, so their order in the tree says nothing. */
export function inListOrder(elements) {
  const indexOf = (element) => element.props.index ?? indexOf(element.parent)
  return elements.toSorted((a, b) => indexOf(a) - indexOf(b))
}

/** Waits until the list shows the items of these numbers, in this order. */
export async function seeNumbers(numbers) {
  const shown = () => inListOrder(screen.queryAllByText(/^#\d+$/))
  await waitFor(() => expect(shown().map((text) => Number(text.children.at(-1)))).toEqual(numbers))
}
