import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { FormValues } from '../../../domain/submission/draft';
import {
  findSameSession,
  MAX_SESSION_INDEX,
} from '../../../domain/submission/iqamahEntries';
import { FormSection } from './FormSection';
import { IqamahField } from './IqamahField';

interface Props {
  listedValues?: FormValues;
}

export function IqamahSection({ listedValues }: Props) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<FormValues>();
  const entries = useWatch<FormValues, 'iqamahEntries'>({
    name: 'iqamahEntries',
  });
  const nextSessionIndex =
    Math.max(...entries.map(entry => entry.sessionIndex)) + 1;

  function addSession() {
    setValue('iqamahEntries', [
      ...entries,
      {
        prayer: 'jumuah',
        sessionIndex: nextSessionIndex,
        mode: 'fixed',
        text: '',
      },
    ]);
  }

  return (
    <FormSection title={t('contribute.sections.iqamah')} isOptional>
      <Text color="secondaryText">{t('contribute.iqamah.intro')}</Text>
      {entries.map((entry, index) => (
        <IqamahField
          key={`${entry.prayer}${entry.sessionIndex}`}
          index={index}
          entry={entry}
          listedEntry={
            listedValues && findSameSession(listedValues.iqamahEntries, entry)
          }
          hasNextField={index < entries.length - 1}
        />
      ))}
      {nextSessionIndex <= MAX_SESSION_INDEX && (
        <Button
          variant="link"
          icon="plus"
          label={t('contribute.iqamah.addSession')}
          onPress={addSession}
        />
      )}
    </FormSection>
  );
}
