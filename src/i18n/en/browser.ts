export const browserStrings = {} as const;
