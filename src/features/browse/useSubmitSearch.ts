import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useRememberSearch } from './useRememberSearch';

/** Returns a function that searches a text at once, remembers it and ends the typing. */
export function useSubmitSearch(): (text: string) => void {
  const { browse } = useServices();
  const rememberSearch = useRememberSearch();
  return text => {
    browse.submitText(text);
    rememberSearch();
    Keyboard.dismiss();
  };
}
