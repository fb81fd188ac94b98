import { expect, test } from "vitest"
import { filterItems } from "../src"
import { CREATED, sampleItem } from "./sample-item"

const items = [
  sampleItem({ number: 1, location: "Level 2, Café", priority: "high", dueDate: "2027-03-01" }),
  sampleItem({ number: 2, location: "Level 20", status: "sent", contractorId: "tiler" }),
  sampleItem({ number: 3, description: "Door drags", notes: "Plane it", reference: "A7" }),
  sampleItem({ number: 4, deletedAt: CREATED }),
]

test.each([
  ["nothing", {}, [1, 2, 3]],
  ["empty choices", { statuses: [], place: "", search: " " }, [1, 2, 3]],
  ["status", { statuses: ["sent", "returned"] }, [2]],
  ["priority", { priorities: ["high"] }, [1]],
  ["contractor", { contractorIds: ["tiler"] }, [2]],
  ["having no contractor", { contractorIds: [null] }, [1, 3]],
  ["place", { place: "level 2" }, [1]],
  ["overdue", { overdue: true }, [1]],
  ["deleted", { deleted: true }, [4]],
  ["words in any order, case and accent", { search: "CAFE tile" }, [1]],
  ["words in the notes", { search: "plane" }, [3]],
  ["number", { search: "#2" }, [2]],
  ["reference", { search: "#a7" }, [3]],
  ["several parts at once", { statuses: ["open"], search: "tile" }, [1]],
])("filtering by %s", (_, filter, numbers) => {
  expect(filterItems(items, filter, "2027-03-02").map(({ number }) => number)).toEqual(numbers)
})
