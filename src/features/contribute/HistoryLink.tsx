import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';

/** A wider link would break the words of the title beside it. */
const MAX_WIDTH_FRACTION = 0.38;

/** The header's link to My submissions. With large text it becomes an icon. */
export function HistoryLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const windowWidth = useWindowDimensions().width;
  const [linkWidth, setLinkWidth] = useState(0);
  const label = t('contribute.titles.history');
  const openHistory = () =>
    navigation.navigate('MySubmissions', undefined, { pop: true });

  if (linkWidth > windowWidth * MAX_WIDTH_FRACTION) {
    return <IconButton icon="list" label={label} onPress={openHistory} />;
  }
  return (
    <View onLayout={event => setLinkWidth(event.nativeEvent.layout.width)}>
      <Button variant="link" label={label} onPress={openHistory} />
    </View>
  );
}
