// What a user does. Controls are found as a screen reader names them, and are waited for.
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native"

const CONTROLS = /^(button|link|tab|radio|checkbox|switch)$/

export async function press(name) {
  await userEvent.press(await screen.findByRole(CONTROLS, { name, disabled: false }))
}

export async function longPress(name) {
  await userEvent.longPress(await screen.findByRole(CONTROLS, { name }), { duration: 800 })
}

/** Replaces a field's text. */
export async function fill(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text)
}

/** Waits for the text to be on screen. */
export async function see(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0)
}

/** Waits for the text to be gone. */
export async function seeNo(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0))
}

export async function openFromDrawer(name) {
  await press("Open menu")
  // An animation reveals the drawer, and under Jest it never runs.
  const entries = screen.getAllByText(name, { includeHiddenElements: true })
  fireEvent.press(entries.at(-1))
}
