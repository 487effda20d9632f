export function BottleScreen() {
  return null;
}
