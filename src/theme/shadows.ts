export const shadows = {
  card: '0 1px 3px rgba(36, 26, 32, 0.08)',
  bar: '0 -2px 14px rgba(36, 26, 32, 0.12)',
  floating: '0 6px 20px rgba(20, 10, 16, 0.28)',
} as const;
