import type { BottleKind } from '../domain/records/bottle';

/** Every kind stands centred on the floor of this box, so they share a scale. */
export const BOTTLE_BOX = { width: 70, height: 100 } as const;

/** SVG path data, which both the screens and the share images can draw. */
interface BottleShape {
  cap: string;
  collar: string;
  glass: string;
  /** The liquid when full. Clip it below `surfaceAt(level)`. */
  liquid: string;
  shine: string;
  surfaceAt(level: number): number;
  /** Only a full-size bottle has room for one. */
  initial?: { x: number; baseline: number; fontSize: number };
}

const CENTRE = BOTTLE_BOX.width / 2;
const FLOOR = BOTTLE_BOX.height - 1;
const WALL = 3.5;

function roundedBox(
  width: number,
  top: number,
  bottom: number,
  radius: number,
  centre = CENTRE,
): string {
  const [left, right] = [centre - width / 2, centre + width / 2];
  const turnTo = (x: number, y: number) =>
    `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return [
    `M${left + radius} ${top}H${right - radius}`,
    turnTo(right, top + radius),
    `V${bottom - radius}`,
    turnTo(right - radius, bottom),
    `H${left + radius}`,
    turnTo(left, bottom - radius),
    `V${top + radius}`,
    turnTo(left + radius, top),
    'Z',
  ].join('');
}

function shape(
  width: number,
  shoulder: number,
  radius: number,
  capWidth: number,
): BottleShape {
  const [brim, base] = [shoulder + WALL, FLOOR - WALL];
  const shineAt = CENTRE - width / 2 + WALL + width / 12;
  return {
    cap: roundedBox(capWidth, shoulder - 28, shoulder - 8, 4.5),
    collar: roundedBox(capWidth / 2, shoulder - 9, shoulder, 1),
    glass: roundedBox(width, shoulder, FLOOR, radius),
    liquid: roundedBox(width - 2 * WALL, brim, base, radius - WALL),
    shine: roundedBox(3, shoulder + 10, (shoulder + FLOOR) / 2, 1.5, shineAt),
    surfaceAt: level => base - ((base - brim) * level) / 100,
  };
}

export const bottleShapes: Record<BottleKind, BottleShape> = {
  bottle: {
    ...shape(66, 29, 12, 24),
    initial: { x: CENTRE, baseline: 74, fontSize: 28 },
  },
  decant: shape(34, 29, 8, 26),
  sample: shape(20, 44, 7, 16),
};
