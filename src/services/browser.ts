export interface BrowserServices {}
