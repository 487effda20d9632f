import type { Collection } from './journal';

export const perCollection = <Value>(
  valueOf: (name: Collection) => Value,
): Record<Collection, Value> => ({
  perfumes: valueOf('perfumes'),
  bottles: valueOf('bottles'),
  wears: valueOf('wears'),
  tags: valueOf('tags'),
});

export const COLLECTIONS = Object.values(perCollection(name => name));
