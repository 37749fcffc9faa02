import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatOpeningPeriods } from '../../../domain/submission/openingPeriods';
import { PeriodEditor } from './PeriodEditor';
import {
  createNextInput,
  createPeriodInputs,
  parsePeriodInput,
} from './periodInputs';

const ALWAYS_OPEN_TEXT = '24/7';

interface Props {
  isVisible: boolean;
  initialHoursText: string;
  onApply(hoursText: string): void;
  onClose(): void;
}

/** Builds opening hours in OpenStreetMap's syntax from days and typed times. */
export function HoursSheet({
  isVisible,
  initialHoursText,
  onApply,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [isAlwaysOpen, setIsAlwaysOpen] = useState(
    initialHoursText === ALWAYS_OPEN_TEXT,
  );
  const [inputs, setInputs] = useState(() =>
    createPeriodInputs(isAlwaysOpen ? '' : initialHoursText),
  );
  const [showsErrors, setShowsErrors] = useState(false);

  function applyHours() {
    const periods = inputs.map(parsePeriodInput);
    if (isAlwaysOpen) {
      onApply(ALWAYS_OPEN_TEXT);
    } else if (periods.every(period => period !== undefined)) {
      onApply(formatOpeningPeriods(periods));
    } else {
      setShowsErrors(true);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('contribute.fields.hoursText')}
      onClose={onClose}
      footer={
        <Button label={t('contribute.hours.apply')} onPress={applyHours} />
      }
    >
      <SwitchRow
        label={t('contribute.hours.alwaysOpen')}
        isOn={isAlwaysOpen}
        onChange={setIsAlwaysOpen}
      />
      {!isAlwaysOpen && (
        <>
          {inputs.map((input, index) => (
            <Fragment key={index}>
              <Divider />
              <PeriodEditor
                input={input}
                showsErrors={showsErrors}
                onChange={changed =>
                  setInputs(
                    inputs.map(other => (other === input ? changed : other)),
                  )
                }
              />
              {inputs.length > 1 && (
                <Button
                  variant="link"
                  icon="minus"
                  label={t('contribute.hours.removePeriod')}
                  onPress={() =>
                    setInputs(inputs.filter(other => other !== input))
                  }
                />
              )}
            </Fragment>
          ))}
          <Button
            variant="link"
            icon="plus"
            label={t('contribute.hours.addPeriod')}
            onPress={() => setInputs([...inputs, createNextInput(inputs)])}
          />
        </>
      )}
    </BottomSheet>
  );
}
