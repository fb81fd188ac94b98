export * from "./links"
export * from "./review"
export * from "./sign-in"
export * from "./sync"
