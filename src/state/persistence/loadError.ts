export type LoadFault = 'unreadable' | 'damaged' | 'newer' | 'migration';

export class LoadError extends Error {
  readonly fault: LoadFault;

  constructor(fault: LoadFault) {
    super(`The stored journal did not load: ${fault}.`);
    this.fault = fault;
  }
}

/** Runs one step of loading, and blames any failure in it on `fault`. */
export function orFailAs<Value>(fault: LoadFault, step: () => Value): Value {
  try {
    return step();
  } catch {
    throw new LoadError(fault);
  }
}
