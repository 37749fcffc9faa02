import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Camera } from '../../../domain/map/projection';
import { createThemedStyles } from '../../../styles/theme';
import { fonts, radii, spacing } from '../../../styles/tokens';
import { getScaleBar } from './scale';

export const FOOTER_HEIGHT = 24;

interface Props {
  camera: Camera;
}

/** The scale bar and the coastline's credit. */
export function MapFooter({ camera }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, text } = getScaleBar(camera);
  const textProps = {
    color: 'secondaryText',
    allowFontScaling: false,
    style: styles.text,
  } as const;
  return (
    <View style={styles.footer}>
      <View style={styles.tag}>
        <View style={[styles.bar, { width }]} />
        <Text aria-label={t('map.scale', { distance: text })} {...textProps}>
          {text}
        </Text>
      </View>
      <View style={styles.tag}>
        <Text {...textProps}>{t('map.credit')}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: FOOTER_HEIGHT,
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  bar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.secondaryText,
  },
  text: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
}));
