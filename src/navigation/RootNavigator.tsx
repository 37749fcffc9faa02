import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useIsReducedMotion } from '../hooks/useIsReducedMotion';
import { useServices } from '../hooks/useServices';
import { CrashLogScreen } from '../screens/CrashLogScreen';
import { DataSourcesScreen } from '../screens/DataSourcesScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { MySubmissionsScreen } from '../screens/MySubmissionsScreen';
import { OfflineMapsScreen } from '../screens/OfflineMapsScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetailScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReminderSettingsScreen } from '../screens/ReminderSettingsScreen';
import { SubmissionFormScreen } from '../screens/SubmissionFormScreen';
import { renderScreenLayout } from './renderScreenLayout';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useAlertTapNavigation } from './useAlertTapNavigation';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createStackNavigator<RootStackParamList>();

interface Props {
  navigationRef?: NavigationContainerRefWithCurrent<RootStackParamList>;
}

/** With `getComponent`, Metro's inline requires load a screen only when it opens. */
export function RootNavigator(props: Props) {
  const { preferences } = useServices();
  const ownNavigationRef = useNavigationContainerRef<RootStackParamList>();
  const navigationRef = props.navigationRef ?? ownNavigationRef;
  const theme = useNavigationTheme();
  const isReducedMotion = useIsReducedMotion();
  const hasCompletedOnboarding = useStore(
    preferences.store,
    state => state.hasCompletedOnboarding,
  );
  const [isReady, setIsReady] = useState(false);
  useAlertTapNavigation(navigationRef, isReady && hasCompletedOnboarding);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isReducedMotion ? 'none' : 'default',
        }}
      >
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="ReminderSettings"
              getComponent={() => ReminderSettingsScreen}
            />
            <Stack.Screen
              name="OfflineMaps"
              getComponent={() => OfflineMapsScreen}
            />
            <Stack.Screen
              name="PlaceDetail"
              getComponent={() => PlaceDetailScreen}
              getId={({ params }) => params?.placeId}
            />
            <Stack.Screen
              name="Disclaimer"
              getComponent={() => DisclaimerScreen}
            />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen
              name="DataSources"
              getComponent={() => DataSourcesScreen}
            />
            <Stack.Screen name="CrashLog" getComponent={() => CrashLogScreen} />
            <Stack.Screen
              name="SubmissionForm"
              getComponent={() => SubmissionFormScreen}
            />
            <Stack.Screen
              name="MySubmissions"
              getComponent={() => MySubmissionsScreen}
            />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            getComponent={() => OnboardingScreen}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
