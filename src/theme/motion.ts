export const motion = {
  slide: { duration: 220 },
  spring: { damping: 18, stiffness: 420, mass: 0.6 },
  pressedScale: 0.96,
} as const;
