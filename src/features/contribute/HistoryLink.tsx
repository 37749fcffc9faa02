import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';

/** The width at which the longest title fits beside the link's text. */
const MIN_HEADER_WIDTH = 375;

/** The header's link to My submissions. It is an icon where text would not fit. */
export function HistoryLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const label = t('contribute.titles.history');
  const openHistory = () =>
    navigation.navigate('MySubmissions', undefined, { pop: true });

  return width < MIN_HEADER_WIDTH * fontScale ? (
    <IconButton icon="list" label={label} onPress={openHistory} />
  ) : (
    <Button variant="link" label={label} onPress={openHistory} />
  );
}
