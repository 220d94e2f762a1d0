export function ShopItemScreen() {
  return null;
}
