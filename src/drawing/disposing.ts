/** Skia's objects live outside the JavaScript heap, where a browser never frees them. */
export function disposing<Held extends { dispose(): void }, Result>(
  held: Held | null,
  work: (held: Held) => Result,
): Result {
  if (!held) {
    throw new Error('Skia could not make a part of the picture.');
  }
  try {
    return work(held);
  } finally {
    held.dispose();
  }
}
