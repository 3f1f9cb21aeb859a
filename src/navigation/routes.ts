import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Library: undefined;
  DriveImport: undefined;
  HubImport: undefined;
  CloudImport: undefined;
  PhotosImport: undefined;
  /** Without `initialEventTimeMs` the player opens shortly before the trigger. */
  Player: { eventId: string; initialEventTimeMs?: number };
  Recap: undefined;
  Editor: { eventId: string };
  /** Exports the event's project, or the pending export request if `eventId` is absent. */
  Export: { eventId?: string };
  ExportJob: { jobId: string };
  ExportHistory: undefined;
  Evidence: { eventId: string; eventTimeMs?: number };
  Pro: undefined;
  Settings: undefined;
  VehicleDataSettings: undefined;
  SyncSettings: undefined;
  HubSettings: undefined;
  StorageSettings: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<RouteParams, RouteName>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
