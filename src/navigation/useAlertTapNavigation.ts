import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import type { RootStackParamList } from './types';

/** Opens the mosque of a tapped alert, including the tap that launched the app. */
export function useAlertTapNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { reminders } = useServices();
  useEffect(() => {
    if (isReady) {
      return reminders.subscribeToAlertTaps(placeId =>
        navigation.navigate('PlaceDetail', { placeId }),
      );
    }
  }, [isReady, navigation, reminders]);
}
