import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CircleNameScreen } from '../screens/circle-name-screen';
import { CircleSetupScreen } from '../screens/circle-setup-screen';
import { ConflictsScreen } from '../screens/conflicts-screen';
import { CoverageRequestScreen } from '../screens/coverage-request-screen';
import { DeleteAccountScreen } from '../screens/delete-account-screen';
import { DrivingTallyScreen } from '../screens/driving-tally-screen';
import { EventDetailScreen } from '../screens/event-detail-screen';
import { EventEditorScreen } from '../screens/event-editor-screen';
import { FeedEditorScreen } from '../screens/feed-editor-screen';
import { FeedLinkScreen } from '../screens/feed-link-screen';
import { FirstSyncScreen } from '../screens/first-sync-screen';
import { HomeLocationScreen } from '../screens/home-location-screen';
import { KidEditorScreen } from '../screens/kid-editor-screen';
import { NewFeedScreen } from '../screens/new-feed-screen';
import { NotificationSettingsScreen } from '../screens/notification-settings-screen';
import { NotificationsScreen } from '../screens/notifications-screen';
import { PackingEventPickerScreen } from '../screens/packing-event-picker-screen';
import { PackingListScreen } from '../screens/packing-list-screen';
import { PackingWizardScreen } from '../screens/packing-wizard-screen';
import { ProfileEditorScreen } from '../screens/profile-editor-screen';
import { ProfileSetupScreen } from '../screens/profile-setup-screen';
import { RidersScreen } from '../screens/riders-screen';
import { RotationDrivesScreen } from '../screens/rotation-drives-screen';
import { RotationScreen } from '../screens/rotation-screen';
import { ScheduleFeedsScreen } from '../screens/schedule-feeds-screen';
import { SeasonImportScreen } from '../screens/season-import-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { SheetEditorScreen } from '../screens/sheet-editor-screen';
import { SignInCodeScreen } from '../screens/sign-in-code-screen';
import { SignInScreen } from '../screens/sign-in-screen';
import { SignupSheetScreen } from '../screens/signup-sheet-screen';
import { SignupSlotScreen } from '../screens/signup-slot-screen';
import { StandInEditorScreen } from '../screens/stand-in-editor-screen';
import { WeekRecapScreen } from '../screens/week-recap-screen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './tab-navigator';
import type { AppStage } from './use-app-stage';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack({ stage }: { stage: AppStage }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
      {stage === 'needsProfile' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      {stage === 'needsFirstSync' && <Stack.Screen name="FirstSync" component={FirstSyncScreen} />}
      {stage === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          <Stack.Screen name="CircleName" component={CircleNameScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen name="HomeLocation" component={HomeLocationScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="KidEditor" component={KidEditorScreen} />
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="Conflicts" component={ConflictsScreen} />
          <Stack.Screen name="Riders" component={RidersScreen} />
          <Stack.Screen name="CoverageRequest" component={CoverageRequestScreen} />
          <Stack.Screen name="StandInEditor" component={StandInEditorScreen} />
          <Stack.Screen name="WeekRecap" component={WeekRecapScreen} />
          <Stack.Screen name="PackingEventPicker" component={PackingEventPickerScreen} />
          <Stack.Screen name="PackingWizard" component={PackingWizardScreen} />
          <Stack.Screen name="PackingList" component={PackingListScreen} />
          <Stack.Screen name="Rotation" component={RotationScreen} />
          <Stack.Screen name="RotationDrives" component={RotationDrivesScreen} />
          <Stack.Screen name="DrivingTally" component={DrivingTallyScreen} />
          <Stack.Screen name="ScheduleFeeds" component={ScheduleFeedsScreen} />
          <Stack.Screen name="NewFeed" component={NewFeedScreen} />
          <Stack.Screen name="FeedEditor" component={FeedEditorScreen} />
          <Stack.Screen name="FeedLink" component={FeedLinkScreen} />
          <Stack.Screen name="SignupSheet" component={SignupSheetScreen} />
          <Stack.Screen name="SignupSlot" component={SignupSlotScreen} />
          <Stack.Screen name="SheetEditor" component={SheetEditorScreen} />
          <Stack.Screen name="SeasonImport" component={SeasonImportScreen} />
        </>
      )}
      {/* The navigationKey closes these screens when the first circle changes the stage. */}
      {(stage === 'needsCircle' || stage === 'ready') && (
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="CircleSetup" component={CircleSetupScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
