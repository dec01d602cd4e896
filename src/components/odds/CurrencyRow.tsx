export function CurrencyRow() {
  return null;
}
