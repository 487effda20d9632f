export function PerfumeScreen() {
  return null;
}
