import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type NavigatorScreenParams,
  type RouteProp,
  type StackActionHelpers,
} from '@react-navigation/native';
import type { BottleValues } from '../../domain/forms/values';
import type { ShareSubject } from '../../domain/share/subject';

export type TabRoutes = Record<
  'Library' | 'Calendar' | 'Stats' | 'Settings',
  undefined
>;

/** What a tab can open beside its own screen, `Home`. An unknown id edits a new record. */
export type PaneRoutes = {
  Home: undefined;
  Perfume: { perfumeId: string };
  PerfumeEditor: { perfumeId: string };
  History: { perfumeId: string };
  Bottle: { bottleId: string };
  BottleEditor: { bottleId: string; preset?: Partial<BottleValues> };
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Share: { subject: ShareSubject };
  Video: { perfumeId: string };
  Import: undefined;
};

type Routes = PaneRoutes & RootRoutes;

export const useAppNavigation = () =>
  useNavigation<NavigationProp<Routes> & StackActionHelpers<Routes>>();

export const useParams = <Name extends keyof Routes>() =>
  useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
