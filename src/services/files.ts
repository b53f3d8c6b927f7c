export interface FilesServices {}
