import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks/useServices';

/** Returns a function that shows Browse with only the mosques. */
export function useShowMosques(): () => void {
  const navigation = useNavigation();
  const { browse } = useServices();
  return () => {
    browse.showCategory('mosque');
    navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true });
  };
}
