import { act } from "@testing-library/react-native"
import { BackHandler } from "react-native"
import { Uniwind } from "uniwind"
import { setAppearance } from "@/lib/appearance"
import { launchApp, press, see, seeNo } from "./support"
import { openWalkedProject, seeNumbers } from "./support/item-list"

describe("Android's back button", () => {
  let listeners = []
  const pressBack = () => act(async () => listeners.findLast((listener) => listener()))

  beforeEach(async () => {
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
      listeners.push(listener)
      return { remove: () => (listeners = listeners.filter((other) => other !== listener)) }
    })
    await openWalkedProject()
  })

  test("closes a sheet and stays on the screen", async () => {
    await press("Project menu")
    await see("Export report")

    await pressBack()

    await seeNo("Export report")
    await seeNumbers([4, 3, 2, 1])
  })

  test("ends a selection and stays on the screen", async () => {
    await press("Select items")

    await pressBack()

    await seeNo("0 selected")
    await seeNumbers([4, 3, 2, 1])
  })

  test("closes a sheet before it ends the selection beneath", async () => {
    await press("Select items")
    await press("Status filter")
    await press("Open")

    await pressBack()

    await see("0 selected")
  })

  test("answers a question with no", async () => {
    await press("Project menu")
    await press("Delete project")
    await see("Delete Harbour View?")

    await pressBack()

    await seeNumbers([4, 3, 2, 1])
  })
})

test("the chosen appearance is back after a restart", async () => {
  const phone = await launchApp()
  await setAppearance("dark")
  Uniwind.setTheme("system")

  await phone.restart()

  expect(Uniwind.currentTheme).toBe("dark")
})

test("a start that fails says why, and can be tried again", async () => {
  const prepare = ({ accountStorage }) => {
    jest.spyOn(accountStorage, "open").mockRejectedValueOnce(new Error("The disk is busy."))
  }
  // React logs what its boundary catches.
  jest.spyOn(globalThis.console, "error").mockImplementationOnce(() => {})
  await expect(launchApp({ prepare })).rejects.toThrow("The disk is busy.")
  await see("The disk is busy.")

  await press("Start again")

  await see("No projects yet")
})
