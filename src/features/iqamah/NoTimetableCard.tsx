import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

interface Props {
  placeId: string;
}

export function NoTimetableCard({ placeId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile background="accentTint" isRound>
          <Icon name="clock" color="accent" />
        </IconTile>
        <View style={styles.texts}>
          <Text role="heading" variant="rowTitle">
            {t('iqamah.noTimetable.title')}
          </Text>
          <Text color="secondaryText">{t('iqamah.noTimetable.message')}</Text>
        </View>
      </View>
      <Button
        variant="highlight"
        isCompact
        icon="send"
        label={t('iqamah.noTimetable.action')}
        onPress={() =>
          navigation.navigate('SubmissionForm', { placeId, section: 'iqamah' })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
