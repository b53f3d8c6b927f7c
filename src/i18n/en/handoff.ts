export const handoffStrings = {} as const;
