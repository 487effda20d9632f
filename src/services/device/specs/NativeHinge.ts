import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen follows no imports, so this repeats `Fold`.
type Posture = {
  fold?: {
    orientation: 'vertical' | 'horizontal';
    separating: boolean;
    x: number;
    y: number;
    width: number;
    height: number;
  };
};

export interface Spec extends TurboModule {
  /** Reports the present posture, then each change. */
  watch(): void;
  readonly onChange: CodegenTypes.EventEmitter<Posture>;
}

export default TurboModuleRegistry.get<Spec>('HingeAndroid');
