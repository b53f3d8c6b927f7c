export const screenViewerStrings = {} as const;
