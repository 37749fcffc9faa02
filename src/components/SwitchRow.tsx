import { View } from 'react-native';
import { createThemedStyles } from '../styles/theme';
import { listRowLayout, radii } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  icon?: IconName;
  /** Secondary text beside the switch. */
  value?: string;
  /** Secondary text under the label. */
  description?: string;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  icon,
  value,
  description,
  disabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      disabled={disabled}
      hasHaptic
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.labels}>
        <Text variant="rowTitle">{label}</Text>
        {description ? (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="secondaryText" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: listRowLayout,
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  track: {
    width: 48,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.controlTrack,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.controlThumb,
  },
  thumbOn: { backgroundColor: colors.onText },
}));
