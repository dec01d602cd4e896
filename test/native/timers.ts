/** The app never shuts down, so its timers would keep Jest waiting. */
const timers = [];
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...given) => {
  timers.push(startTimer(...given));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));
