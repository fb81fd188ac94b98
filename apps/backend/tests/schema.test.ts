import { expect, test } from "vitest"
import { serverForFile } from "./support/vitest"

const server = await serverForFile()

test("every foreign key has an index, so that a purge grows only with what it deletes", async () => {
  const withoutIndex = await server.context.db.query(
    `select conname from pg_constraint
     where contype = 'f' and not exists (
       select from pg_index
       where indrelid = conrelid
         and (indkey[0] = conkey[cardinality(conkey)] or array[indkey[0], indkey[1]] = conkey)
         and coalesce(pg_get_expr(indpred, indrelid) ~ '^\\(\\w+ IS NOT NULL\\)$', true)
     )`,
  )
  expect(withoutIndex).toEqual([])
})
