export function SharedWithMeScreen() {
  return null;
}
