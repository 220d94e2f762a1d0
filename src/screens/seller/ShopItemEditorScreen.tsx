export function ShopItemEditorScreen() {
  return null;
}
