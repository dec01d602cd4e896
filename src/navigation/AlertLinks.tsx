export function AlertLinks() {
  return null;
}
