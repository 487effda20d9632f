export function BottleEditorScreen() {
  return null;
}
