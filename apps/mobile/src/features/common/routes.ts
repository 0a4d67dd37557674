import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { WalkPlanResponse } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { WalkOptions } from '../../domain/walk/planning';

export type Routes = {
  Language: undefined;
  LocationPermission: undefined;
  Map: undefined;
  Tour: { tourId: string };
  History: undefined;
  Settings: undefined;
  LanguageSetting: undefined;
  About: undefined;
  WalkOptions: { start: Coordinates };
  WalkPlan: { options: WalkOptions; response: WalkPlanResponse };
  Walk: { walkId: string };
};

export type ScreenProps<RouteName extends keyof Routes> = NativeStackScreenProps<Routes, RouteName>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
