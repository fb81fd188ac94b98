import helmet from "helmet"

interface PageSources {
  scriptSrc: string[]
  styleSrc: string[]
}

/** A page runs only the given script and style, and talks to no other origin. */
export function pageHeaders(sources: PageSources) {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        ...sources,
        defaultSrc: ["'none'"],
        connectSrc: ["'self'"],
        imgSrc: ["'self'", "blob:", "data:"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  })
}
