// Everything but the drawing, which is "@fixvouch/report/pdf", so that an app can load it late.
export * from "./brand"
export * from "./options"
export { reportItems, reportPictures, reportScopes } from "./selection"
export * from "./stored-options"
export * from "./title"
