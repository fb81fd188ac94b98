/** Only what the user changed, so that a save leaves a colleague's other edits alone. */
export function changedFields<Values extends object>(
  values: Values,
  dirty: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changed: Partial<Values> = {}
  for (const field in values) if (dirty[field]) changed[field] = values[field]
  return changed
}
