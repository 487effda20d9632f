/** Whether a native module rejected with one of these codes. */
export const hasCode = (error: unknown, ...codes: string[]): error is Error =>
  error instanceof Error &&
  'code' in error &&
  codes.some(code => code === error.code);
