// An image with `data-src` loads as it scrolls in. `loading="lazy"` is missing from older iPhones,
// and on a slow connection Chrome fetches many screens ahead with it.
const RETRY_MS = 5000

const observer = new IntersectionObserver(
  (entries) => {
    for (const { target, isIntersecting } of entries) {
      if (isIntersecting && target instanceof HTMLImageElement) void load(target)
    }
  },
  { rootMargin: "300px" },
)

/** Returns a function that stops the waiting. */
export function loadWhenNear(image: HTMLImageElement | null) {
  if (!image) return undefined
  observer.observe(image)
  return () => observer.unobserve(image)
}

/** Resolves once the image has loaded or failed. One that failed is tried again while in sight. */
export function load(image: HTMLImageElement): Promise<void> {
  observer.unobserve(image)
  image.src ||= image.dataset.src ?? ""
  return new Promise((resolve) => {
    if (image.complete) return resolve()
    image.onload = () => resolve()
    image.onerror = () => {
      image.removeAttribute("src")
      setTimeout(() => observer.observe(image), RETRY_MS)
      resolve()
    }
  })
}
