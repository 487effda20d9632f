export function LibraryPlaceholder() {
  return null;
}
