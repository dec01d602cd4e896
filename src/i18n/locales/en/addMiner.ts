export const addMiner = {} as const;
