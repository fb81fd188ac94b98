import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js"
import { register } from "tsx/esm/api"

register({ tsconfig: false })

/** The backend cannot load among the phone's modules, so it loads out here and is handed in. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.loadBackend = () => import("./backend.mts")
  }
}
