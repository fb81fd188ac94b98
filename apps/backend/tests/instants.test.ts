import { expect, test } from "vitest"
import { serverForFile } from "./support/vitest"

const { context } = await serverForFile()

test.for([
  ["UTC", "2027-01-31 08:00:00Z", "2027-01-31T08:00:00.000Z"],
  ["UTC", "2027-01-31 08:00:00.05Z", "2027-01-31T08:00:00.050Z"],
  ["UTC", "2027-01-31 08:00:00.123999Z", "2027-01-31T08:00:00.123Z"],
  ["Asia/Kolkata", "2027-01-31 23:00:00.5Z", "2027-01-31T23:00:00.500Z"],
])("in the zone %s, %s is read as %s", async ([zone, stored, read]) => {
  const rows = await context.db.transaction(async (sql) => {
    await sql.query("select set_config('timezone', $1, true)", [zone])
    return sql.query("select $1::timestamptz as instant", [stored])
  })
  expect(rows).toEqual([{ instant: read }])
})
