import "./global.css"
import { registerRootComponent } from "expo"
import { createElement } from "react"
import { App } from "./app"
import { phoneServices } from "./services/phone-services"
import { releaseAddress } from "./services/release-address"

const services = phoneServices(releaseAddress(process.env.EXPO_PUBLIC_API_URL))

registerRootComponent(() => createElement(App, { services }))
