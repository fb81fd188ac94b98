import { act } from "@testing-library/react-native"
import * as SplashScreen from "expo-splash-screen"
import { BackHandler } from "react-native"
import { Uniwind } from "uniwind"
import { setAppearance } from "@/lib/appearance"
import { phoneServices } from "@/services/phone-services"
import { releaseAddress } from "@/services/release-address"
import { launchApp, press, see, seedItem, seedProject, seeNo } from "./support"
import { openWalkedProject, seeNumbers } from "./support/item-list"

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }))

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

test("work left over from before a restart cannot write over newer work", async () => {
  const phone = await launchApp()
  const earlier = await seedProject(phone.store())

  await phone.restart()

  await expect(seedItem(earlier)).rejects.toThrow()
})

async function failToLaunch(options) {
  // React logs what its boundary catches.
  jest.spyOn(globalThis.console, "error").mockImplementationOnce(() => {})
  await expect(launchApp(options)).rejects.toThrow()
}

describe("a start that fails", () => {
  beforeEach(async () => {
    SplashScreen.hide.mockClear()
    await failToLaunch({
      prepare({ accountStorage }) {
        jest.spyOn(accountStorage, "open").mockRejectedValueOnce(new Error("The disk is busy."))
      },
    })
  })

  test("says why", () => see("The disk is busy."))

  test("does not stay behind the splash screen", () => {
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1)
  })

  test("can be tried again", async () => {
    await press("Start again")

    await see("No projects yet")
  })
})

test.each([undefined, "punch.example.com", "http://punch.example.com"])(
  "a release built with the address %s names the setting",
  async (setting) => {
    const { http } = phoneServices(releaseAddress(setting))

    await failToLaunch({ services: { http } })

    await see("This build has no server. Build it with an https EXPO_PUBLIC_API_URL.")
  },
)

test("a release calls the https address that it was built with", () => {
  const { http } = phoneServices(releaseAddress("https://punch.example.com/"))

  expect(http.getUri({ url: "/api/overview" })).toBe("https://punch.example.com/api/overview")
})
