import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { SubmissionBody } from '../domain/types';

export type TabParamList = {
  Browse: undefined;
  Saved: undefined;
  Reminders: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlaceDetail: { placeId: string };
  ReminderSettings: { placeId: string };
  SubmissionForm:
    | {
        /** Starts a correction of this place. */
        placeId?: string;
        /** Edits this failed submission. */
        submissionId?: SubmissionBody['id'];
        /** Scrolls to this section. */
        section?: 'iqamah';
      }
    | undefined;
  MySubmissions: undefined;
  OfflineMaps: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  DataSources: undefined;
  CrashLog: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
