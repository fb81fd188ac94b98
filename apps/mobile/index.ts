import "./global.css"
import { registerRootComponent } from "expo"
import { createElement } from "react"
import { App } from "./app"
import { phoneServices } from "./services/phone-services"

const services = phoneServices()

registerRootComponent(() => createElement(App, { services }))
