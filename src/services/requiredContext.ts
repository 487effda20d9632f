import { createContext, useContext } from 'react';

/** A context that has no sensible default, and the hook that reads it. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  Context.displayName = name;

  function useRequired(): Value {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`${name} has no provider above this component.`);
    }
    return value;
  }

  return [Context, useRequired] as const;
}
