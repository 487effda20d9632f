import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type Still = { uri: string; durationMs: number };

export interface Spec extends TurboModule {
  /** Resolves true when the file is whole, and false when cancelled. */
  encode(
    stills: ReadonlyArray<Still>,
    width: number,
    height: number,
    framesPerSecond: number,
    outputUri: string,
  ): Promise<boolean>;
  cancel(): void;
  /** From 0 to 1. */
  readonly onProgress: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VideoEncoder');
