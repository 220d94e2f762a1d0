export function ShareImageScreen() {
  return null;
}
