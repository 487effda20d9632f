export function WearSheet() {
  return null;
}
