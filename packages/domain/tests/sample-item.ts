import { blankItem } from "../src"

export const CREATED = "2027-03-01T09:00:00.000Z"

export function sampleItem(values?) {
  const fixed = { id: "item", projectId: "project", number: 1, reference: null, createdBy: "maya" }
  return { ...blankItem(fixed, CREATED), description: "Cracked tile", location: "Hall", ...values }
}
