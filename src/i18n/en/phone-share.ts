export const phoneShareStrings = {} as const;
