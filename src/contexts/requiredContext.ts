import {createContext, useContext} from 'react';
import type {Context} from 'react';

/** A context, and a hook that reads it and fails when nothing provides it. */
export const requiredContext = <Value>(
  name: string,
): [Context<Value | undefined>, () => Value] => {
  const context = createContext<Value | undefined>(undefined);
  const useValue = (): Value => {
    const value = useContext(context);
    if (value === undefined) {
      throw new Error(`${name} has no provider`);
    }
    return value;
  };
  return [context, useValue];
};
