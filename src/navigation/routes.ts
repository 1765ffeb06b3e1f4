import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ConfirmationTarget, RotationSource } from '../domain/rotations/rotations';
import type { Direction } from '../services/api/types';

export type TabParamList = {
  Hub: undefined;
  Calendar: undefined;
  Signups: undefined;
  Packing: undefined;
  Circle: { circleId?: string } | undefined;
};

/** An editor's `rejectionId` refills its form with the input of that rejected mutation. */
export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  ProfileSetup: undefined;
  FirstSync: undefined;
  CircleSetup: { inviteCode?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CircleName: { circleId: string };
  Settings: undefined;
  ProfileEditor: undefined;
  HomeLocation: undefined;
  DeleteAccount: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  /** `newKidId` is the id that an added kid gets, so that the caller can find them. */
  KidEditor: { kidId?: string; circleId?: string; newKidId?: string; rejectionId?: string };
  /**
   * `date` is the `YYYY-MM-DD` day of a new event. `isSettingTime` proposes a time for an untimed one, and
   * `isExtending` a later end for its series.
   */
  EventEditor: {
    eventId?: string;
    date?: string;
    isSettingTime?: boolean;
    isExtending?: boolean;
    rejectionId?: string;
  };
  EventDetail: { eventId: string };
  /** Opens on the week of `date` (`YYYY-MM-DD`). */
  Conflicts: { date: string };
  Riders: { eventId: string; direction: Direction };
  /** `targetUserIds` preselects whom a new request asks. */
  CoverageRequest: { driveSlotId: string; coverageRequestId?: string; targetUserIds?: string[] };
  /** Edits `standInDriverId`, or else adds a stand-in to `circleId`. */
  StandInEditor: { circleId?: string; standInDriverId?: string; rejectionId?: string };
  PackingEventPicker: { templateId?: string };
  PackingWizard: { eventId?: string; templateId?: string };
  PackingList: { listId: string };
  /** A rebalance starts on the day of the instant `from`, if that is in the future. */
  Rotation: { circleId: string; source: RotationSource; from?: string };
  RotationDrives: ConfirmationTarget;
  DrivingTally: { circleId: string };
  WeekRecap: { weekOffset?: 0 | 1 } | undefined;
  ScheduleFeeds: { circleId: string };
  NewFeed: { circleId: string };
  FeedEditor: { feedId: string };
  FeedLink: { feedId: string };
  SignupSheet: { sheetId: string };
  SignupSlot: { slotId: string };
  SheetEditor: { sheetId?: string; rejectionId?: string };
  /** Without `sheetId`, the user chooses or creates the sheet, and `feedId` preselects the feed. */
  SeasonImport: { circleId: string; sheetId?: string; feedId?: string };
};

type RouteName = keyof RootStackParamList;

export type AppRoute = { [Name in RouteName]: { name: Name; params: RootStackParamList[Name] } }[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;
