export const devicesStrings = {} as const;
