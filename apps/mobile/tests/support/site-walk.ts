// The steps that the tests of the camera, the editor, markup and the Item screen share.
import { screen, waitFor } from "@testing-library/react-native"
import { launchApp } from "./launch-app"
import { seedProject } from "./records"
import { fill, press } from "./user"

/** Starts the app on the screen of a project, which `seed` fills first. */
export async function startInProject({ seed, ...options } = {}) {
  const phone = await launchApp(options)
  const project = await seedProject(phone.store())
  await seed?.(project)
  await press(/Harbour View/)

  /** The project's records as the phone has saved them. */
  const saved = () => phone.store().read(project.id, (rows) => rows.lists())
  return { phone, project, saved }
}

export async function takePhoto(number = 1) {
  await press("Take photo")
  await screen.findByRole("button", { name: new RegExp(`^(Completion p|P)hoto ${number}$`) })
}

export async function openBlankEditor() {
  await press("New item")
  await press("No photo")
}

export async function describeItem(description = "Loose socket", location = "Kitchen") {
  await fill("Description", description)
  await fill("Location", location)
}

/** Waits until a photo on screen is drawn from this stored file. */
export async function seeFile(path, size) {
  const shown = () => screen.getAllByTestId("photo").flatMap(({ props }) => props.source)
  await waitFor(() =>
    expect(shown()).toContainEqual({ uri: expect.stringContaining(`${path}.${size}.jpg`) }),
  )
}
