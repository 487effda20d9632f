export const MAX_JSON_DEPTH = 20;

type JsonFault = 'blank' | 'cutOff' | 'mistake' | 'tooDeep';

/** Its message is written for the user. */
export class JsonError extends Error {
  readonly fault: JsonFault;

  constructor(fault: JsonFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

export function checkDepth(depth: number): void {
  if (depth > MAX_JSON_DEPTH) {
    throw new JsonError(
      'tooDeep',
      `The JSON is nested more than ${MAX_JSON_DEPTH} levels deep.`,
    );
  }
}
