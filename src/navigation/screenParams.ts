import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {AipDocument} from '@/domain/aip/aipDocument';

export type ScreenParams = {
  Onboarding: undefined;
  Map: undefined;
  Fly: undefined;
  Filters: undefined;
  Search: undefined;
  Planner: undefined;
  RouteAirspace: undefined;
  SavedRoutes: undefined;
  Import: undefined;
  Aircraft: undefined;
  AircraftEditor: {aircraftId?: string} | undefined;
  Briefing: undefined;
  Weather: {tab: 'stations' | 'sigmet' | 'gamet' | 'chart'} | undefined;
  Notam: undefined;
  Aerodrome: {aerodromeId: string};
  Aip: undefined;
  Pdf: {document: AipDocument};
  Fuel: undefined;
  FuelReport: {aerodromeId?: string} | undefined;
  ErrorReport: {aerodromeId: string};
  Feedback: undefined;
  SignIn: undefined;
  More: undefined;
  Settings: undefined;
  Legend: undefined;
  Outbox: undefined;
  DataSources: undefined;
  OfflineStorage: undefined;
  Disclaimer: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> =
  NativeStackScreenProps<ScreenParams, Name>;
export type AppNavigation = NativeStackNavigationProp<ScreenParams>;
