export function HashrateChart(_: { minerId?: string }) {
  return null;
}
