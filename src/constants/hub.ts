/** What a user types on the hub, which is the same in every language. */
export const PAIR_COMMAND = 'npm run hub -- pair';
