export function FinishSheet() {
  return null;
}
