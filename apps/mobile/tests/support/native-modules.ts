// Native code cannot run under Jest. These are the libraries' own mocks, wherever they ship one.
import { configure } from "@testing-library/react-native"
import { setUpTests } from "react-native-reanimated"

setUpTests()
configure({ asyncUtilTimeout: 20_000 })

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }))

jest.mock("expo-camera", () => require("./camera").expoCamera)
jest.mock("expo-image-picker", () => require("./camera").imagePicker)
jest.mock("expo-image-manipulator", () => require("./camera").imageManipulator)
jest.mock("react-native-view-shot", () => require("./camera").viewShot)

// The preset's `randomUUID` answers undefined, with which every id would equal every other.
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }))

// The preset's mock of the older API does not see the files of the newer one.
jest.mock("expo-file-system/legacy", () => {
  const { Directory } = require("expo-file-system")
  return { readDirectoryAsync: async (uri) => new Directory(uri).info().files }
})

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("expo/dom/internal", () => ({ WebView: "WebView" }))

// Nothing has a size under Jest, and FlashList draws only the rows that fit.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  }
})

// The sheet finds no native views here, and the drawer touches a deprecated export as it loads.
const LIBRARY_WARNINGS = /scrollable node handle|InteractionManager has been deprecated/
const { warn } = globalThis.console
globalThis.console.warn = (message, ...rest) => {
  if (!LIBRARY_WARNINGS.test(message)) warn(message, ...rest)
}
