export function WatcherLine() {
  return null;
}
