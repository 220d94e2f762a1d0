export function SharedCollectionScreen() {
  return null;
}
