export function BlockBanner() {
  return null;
}
