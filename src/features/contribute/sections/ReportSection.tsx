import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { PlaceSummary } from '../../../components/PlaceSummary';
import { Text } from '../../../components/Text';
import { formatLocality } from '../../../domain/locality';
import {
  REPORT_TYPES,
  type FormValues,
} from '../../../domain/submission/draft';
import { spacing } from '../../../styles/tokens';
import { ChipRow } from '../fields/ChipRow';
import { useFormField } from '../fields/useFormField';

interface Props {
  listedValues: FormValues;
  onChangePlace?(): void;
}

/** Names the place that a correction is about, and asks what has changed. */
export function ReportSection({ listedValues, onChangePlace }: Props) {
  const { t } = useTranslation();
  const { field } = useFormField('reportType');
  const reportTypes = REPORT_TYPES.filter(
    type => type !== 'not_halal' || listedValues.category !== 'mosque',
  );
  return (
    <Card style={styles.card}>
      <PlaceSummary
        category={listedValues.category || 'business'}
        name={listedValues.name}
        caption={formatLocality(listedValues)}
        trailing={
          onChangePlace && (
            <IconButton
              icon="search"
              variant="filled"
              label={t('contribute.chooser.change')}
              onPress={onChangePlace}
            />
          )
        }
      />
      <Divider />
      <Text role="heading" variant="rowTitle">
        {t('contribute.sections.report')}
      </Text>
      <ChipRow role="radiogroup">
        {(['', ...reportTypes] as const).map(reportType => (
          <Chip
            key={reportType}
            role="radio"
            label={t(`contribute.reports.${reportType || 'details'}`)}
            isSelected={field.value === reportType}
            onPress={() => field.onChange(reportType)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
