import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** Closes any stacked screens and shows the Browse tab. */
export function BrowseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('detail.browse')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true })
      }
    />
  );
}
