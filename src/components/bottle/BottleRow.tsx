export function BottleRow(_: { bottleId: string }) {
  return null;
}
