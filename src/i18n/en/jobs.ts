export const jobsStrings = {} as const;
