import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js"
import { register } from "tsx/esm/api"

register({ tsconfig: false })

/** The backend and pdf.js cannot load among the phone's modules, so they are handed in. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.loadBackend = () => import("./backend.mts")
    this.global.loadPdfReader = () => import("../../../../packages/report/tests/read-pdf.ts")
  }
}
