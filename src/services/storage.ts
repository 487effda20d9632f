import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** Rows of text. One `setMany` is one transaction. */
export type RowStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

/** Holds the AI key, the app's only secret. */
export interface SecretStore {
  get(): Promise<string | undefined>;
  set(secret: string): Promise<void>;
  remove(): Promise<void>;
}
