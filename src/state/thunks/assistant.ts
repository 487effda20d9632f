import { checkRecord } from '../../domain/forms/check';
import { connectionSchema, hostOf } from '../../domain/import/provider';
import type { ExtractConnection } from '../../services/extract';
import {
  connectionRefused,
  keyChecked,
  providerSaved,
  selectProvider,
} from '../slices/assistantSlice';
import type { AppThunk } from '../store';

// These are plain thunks, since createAsyncThunk would copy the key into its actions.

/** A key is stored behind its host's name, so no other endpoint can come by it. */
const prefixFor = (endpoint: string): string => `${hostOf(endpoint)} `;

/** The saved provider with its key, if the keystore holds one for that host. */
export const readConnection =
  (): AppThunk<Promise<ExtractConnection | undefined>> =>
  async (dispatch, getState, { secrets }) => {
    const secret = await secrets.get().catch(() => undefined);
    const provider = selectProvider(getState());
    const prefix = prefixFor(provider.endpoint);
    const key = secret?.startsWith(prefix) ? secret.slice(prefix.length) : '';
    dispatch(keyChecked(key !== ''));
    return key ? { ...provider, key } : undefined;
  };

/**
 * Says whether the fields were valid, and rejects if the keystore does.
 * A blank key keeps the stored one, unless the host has changed.
 */
export const saveConnection =
  (typed: ExtractConnection): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { secrets }) => {
    const { errors } = checkRecord(connectionSchema, typed);
    if (errors) {
      dispatch(connectionRefused(errors));
      return false;
    }
    const { key, ...provider } = connectionSchema.parse(typed);
    const prefix = prefixFor(provider.endpoint);
    if (key) {
      await secrets.set(prefix + key);
    } else if (prefix !== prefixFor(selectProvider(getState()).endpoint)) {
      await secrets.remove();
    }
    dispatch(providerSaved(provider));
    await dispatch(readConnection());
    return true;
  };

export const removeKey =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { secrets }) => {
    await secrets.remove();
    await dispatch(readConnection());
  };
