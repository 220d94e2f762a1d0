export function SellerConsoleScreen() {
  return null;
}
