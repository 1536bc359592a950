import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParams = {
  Designs: undefined;
  Models: undefined;
  Settings: undefined;
};

/** A route with an optional `modelId` shows that model read-only, and otherwise the design that the editor has open. */
export type RootStackParams = {
  SignIn: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  /** Without parameters it starts a blank design. */
  Plot: { purpose: 'editDesign' } | { purpose: 'placeModel'; modelId: string } | undefined;
  Editor: { designId: string };
  Estimate: { modelId?: string; tab?: 'areas' | 'quantities' | 'cost' } | undefined;
  Scene: { modelId?: string } | undefined;
  Review: undefined;
  FitToBudget: undefined;
  Compare: undefined;
  ModelPreview: { modelId: string };
};

export type ScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, RouteName>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
