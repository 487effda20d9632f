export function PerfumeEditorScreen() {
  return null;
}
