export const tuning = {} as const;
