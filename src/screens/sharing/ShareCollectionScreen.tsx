export function ShareCollectionScreen() {
  return null;
}
