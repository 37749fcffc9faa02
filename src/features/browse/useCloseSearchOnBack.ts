import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useServices } from '../../hooks/useServices';

/** Makes Android's back button close a search before it leaves the app. */
export function useCloseSearchOnBack(): void {
  const { browse } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          const { inputText, isTyping } = browse.store.getState();
          const isSearchOpen = inputText !== '' || isTyping;
          if (isSearchOpen) {
            browse.submitText('');
            Keyboard.dismiss();
          }
          return isSearchOpen;
        },
      );
      return () => subscription.remove();
    }, [browse]),
  );
}
