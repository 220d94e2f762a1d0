export function ImportMappingScreen() {
  return null;
}
