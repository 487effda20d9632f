export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const inset = (box: Box, across: number, down = across): Box => ({
  x: box.x + across,
  y: box.y + down,
  width: box.width - 2 * across,
  height: box.height - 2 * down,
});

export const centredIn = (
  box: Box,
  { width = box.width, height = box.height }: Partial<Size>,
): Box => inset(box, (box.width - width) / 2, (box.height - height) / 2);

/** The largest box of that shape in the middle of `box`. */
export function fittedIn(box: Box, { width, height }: Size): Box {
  const scale = Math.min(box.width / width, box.height / height);
  return centredIn(box, { width: width * scale, height: height * scale });
}

type Cut = [piece: Box, rest: Box];

export const cutTop = (box: Box, height: number, gap = 0): Cut => [
  { ...box, height },
  { ...box, y: box.y + height + gap, height: box.height - height - gap },
];

export const cutBottom = (box: Box, height: number, gap = 0): Cut => [
  { ...box, y: box.y + box.height - height, height },
  { ...box, height: box.height - height - gap },
];

export const cutLeft = (box: Box, width: number, gap = 0): Cut => [
  { ...box, width },
  { ...box, x: box.x + width + gap, width: box.width - width - gap },
];

/** One of `count` equal rows. */
export function rowOf(box: Box, index: number, count: number): Box {
  const height = box.height / count;
  return { ...box, y: box.y + index * height, height };
}

/** One of `count` equal columns. */
export function columnOf(box: Box, index: number, count: number): Box {
  const width = box.width / count;
  return { ...box, x: box.x + index * width, width };
}
