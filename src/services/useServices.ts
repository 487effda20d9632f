import { useSyncExternalStore } from 'react';
import { requiredContext } from './requiredContext';
import type { Services } from './services';
import type { Signal } from './signal';

export const [ServicesContext, useServices] =
  requiredContext<Services>('Services');

export const useSignal = <Value>(signal: Signal<Value>): Value =>
  useSyncExternalStore(signal.subscribe, signal.get);
