export const up = () => Promise.resolve();
