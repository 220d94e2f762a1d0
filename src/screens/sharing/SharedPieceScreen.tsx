export function SharedPieceScreen() {
  return null;
}
