export function OrderConfirmationScreen() {
  return null;
}
