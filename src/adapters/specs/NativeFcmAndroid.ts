import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to null in a build without `google-services.json`. */
  getToken(): Promise<string | null>;
}

// The `Android` suffix excludes the module from iOS codegen, so it is null there.
export default TurboModuleRegistry.get<Spec>('FcmAndroid');
