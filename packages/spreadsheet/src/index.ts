export { writeSpreadsheet } from "./export"
export { readSpreadsheet } from "./read-spreadsheet"
export { SheetError } from "./sheet"
export { textKey } from "./words"
