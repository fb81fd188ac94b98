export const REPORT_TITLE = "Punch list report"
