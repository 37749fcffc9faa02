import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { Category, Coordinates, Province } from '../../domain/types';
import { spacing } from '../../styles/tokens';
import { MiniMap } from './MiniMap';
import { PinPickerModal } from './PinPickerModal';

interface Props {
  value: Coordinates | undefined;
  onChange(value: Coordinates | undefined): void;
  /** The picker starts on the listed places of `city`, or else of `province`. */
  province: Province | undefined;
  city?: string;
  category?: Category;
}

/** A form field for a location that the user places by hand. */
export function PinPicker({
  value,
  onChange,
  province,
  city,
  category,
}: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const name = t('map.pin.name');
  const pin = useMemo(
    () => value && { ...value, id: 'pin', name, city: '', category },
    [value, name, category],
  );

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={styles.field}>
      {pin && <MiniMap place={pin} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={pin ? 'move' : 'map-pin'}
          isCompact
          label={t(pin ? 'map.pin.move' : 'map.pin.place')}
          onPress={openPicker}
          style={styles.action}
        />
        {pin && (
          <Button
            variant="secondary"
            icon="trash-2"
            isCompact
            label={t('map.pin.remove')}
            onPress={() => onChange(undefined)}
            style={styles.action}
          />
        )}
      </View>
      {isOpen && (
        <PinPickerModal
          initialValue={value}
          province={province}
          city={city}
          onClose={() => setIsOpen(false)}
          onConfirm={coordinates => {
            setIsOpen(false);
            onChange(coordinates);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
