/** Where coin data comes from: zod schemas by environment variable. */

export const coinSettings = {};
