/** Characters in each kind of text. They sit well above real use and hold for every plan. */
export const MAX_LENGTH = {
  name: 80,
  siteDescription: 500,
  description: 2000,
  location: 300,
  notes: 10_000,
  reference: 60,
  contractorName: 160,
  email: 254,
  markLabel: 120,
  submissionNote: 2000,
  returnReason: 500,
} as const

export const MAX_ITEM_NUMBER = 1_000_000
export const MAX_MARKS = 100
export const MAX_MARK_POINTS = 200
export const MAX_LINK_ITEMS = 2000
export const MAX_SUBMISSION_PHOTOS = 10
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024
