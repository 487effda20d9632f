import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  watch(): void;
  /** How many dp of the front window the keyboard covers. */
  readonly onChange: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.get<Spec>('KeyboardInsetAndroid');
