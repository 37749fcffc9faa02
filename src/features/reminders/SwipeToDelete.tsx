import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';

const BUTTON_WIDTH = 96;
const HAS_NATIVE_DRIVER = Platform.select({ native: true, default: false });

interface Props {
  /** The accessible label of the Delete button. */
  label: string;
  onDelete(): void;
  children: ReactNode;
}

/** A card that reveals a Delete button when it is swiped to the left. */
export function SwipeToDelete({ label, onDelete, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderDeleteButton = () => (
    <Touchable
      aria-label={label}
      onPress={() => onDelete()}
      style={styles.button}
    >
      <Icon name="trash-2" color="onText" />
      <Text variant="label" color="onText" maxFontSizeMultiplier={1.3}>
        {t('common.delete')}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.shadow}>
      <Swipeable
        overshootRight={false}
        useNativeAnimations={HAS_NATIVE_DRIVER}
        renderRightActions={renderDeleteButton}
        containerStyle={styles.container}
        childrenContainerStyle={styles.card}
      >
        {children}
      </Swipeable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  shadow: { borderRadius: radii.card, boxShadow: shadows.card },
  container: { borderRadius: radii.card },
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  button: {
    width: BUTTON_WIDTH + radii.card,
    // The fill continues under the card's rounded corners.
    marginLeft: -radii.card,
    paddingLeft: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.error,
  },
}));
