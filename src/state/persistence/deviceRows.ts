import { hashOf } from '../../domain/text/hash';
import type { RootState } from '../store';
import { MAX_ROW_LENGTH, type Rows } from './rows';

// What is kept beside the journal, a row each. None of it enters a backup.

export const DEVICE_SLICES = [
  'assistant',
  'backup',
  'drafts',
  'library',
] as const;

export type DeviceState = Pick<RootState, (typeof DEVICE_SLICES)[number]>;

const rowValuesIn = (state: DeviceState) => ({
  'device/aiKeyPresent': state.assistant.aiKeyPresent,
  'device/aiProvider': state.assistant.provider,
  'device/backup': state.backup,
  'device/drafts': state.drafts,
  'device/libraryDisplay': state.library.display,
});

type DeviceValues = ReturnType<typeof rowValuesIn>;

const withValues = (state: DeviceState, values: DeviceValues): DeviceState => ({
  assistant: {
    ...state.assistant,
    aiKeyPresent: values['device/aiKeyPresent'],
    provider: values['device/aiProvider'],
  },
  backup: values['device/backup'],
  drafts: values['device/drafts'],
  library: { ...state.library, display: values['device/libraryDisplay'] },
});

export const DRAFTS_KEY: keyof DeviceValues = 'device/drafts';

export const deviceKeysOf = (state: DeviceState): string[] =>
  Object.keys(rowValuesIn(state));

const checksumOf = (value: unknown): number => hashOf(JSON.stringify(value));

export function encodeDeviceState(
  before: DeviceState,
  after: DeviceState,
): Rows {
  const old: Record<string, unknown> = rowValuesIn(before);
  return new Map(
    Object.entries(rowValuesIn(after))
      .filter(([key, value]) => value !== old[key])
      .map(
        ([key, value]) =>
          [
            key,
            JSON.stringify({ value, checksum: checksumOf(value) }),
          ] as const,
      )
      // A row that cannot be read back would keep the journal shut.
      .filter(([, text]) => text.length <= MAX_ROW_LENGTH),
  );
}

function intactValueIn(text: string): unknown {
  try {
    const { value, checksum } = JSON.parse(text);
    return checksum === checksumOf(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** A missing or damaged row leaves its value as it is in `initial`. */
export function decodeDeviceState(
  initial: DeviceState,
  rows: Rows,
): DeviceState {
  const intact = [...rows]
    .map(([key, text]) => [key, intactValueIn(text)])
    .filter(([, value]) => value !== undefined);
  return withValues(initial, {
    ...rowValuesIn(initial),
    ...Object.fromEntries(intact),
  });
}
