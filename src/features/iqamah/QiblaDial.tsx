import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { useColors } from '../../styles/theme';
import { fonts } from '../../styles/tokens';

const SIZE = 88;
const RADIUS = SIZE / 2;
/** Every 30 degrees except north, which has a letter. */
const TICK_ANGLES = Array.from({ length: 11 }, (_, index) => (index + 1) * 30);

interface Props {
  /** Clockwise from north, which is at the top. */
  degrees: number;
}

export function QiblaDial({ degrees }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('iqamah.qibla.dial', { degrees })}
    >
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}
      >
        <Circle r={RADIUS} fill={colors.accentTint} />
        {TICK_ANGLES.map(angle => (
          <Line
            key={angle}
            y1={-39}
            y2={angle % 90 === 0 ? -33 : -36}
            stroke={colors.accent}
            strokeOpacity={0.45}
            strokeWidth={1.5}
            strokeLinecap="round"
            transform={`rotate(${angle})`}
          />
        ))}
        <Text
          y={-29}
          textAnchor="middle"
          fontFamily={fonts.extraBold}
          fontSize={12}
          fill={colors.accent}
        >
          {t('iqamah.qibla.north')}
        </Text>
        <G transform={`rotate(${degrees})`}>
          <Path d="M0 -26L6 0H-6Z" fill={colors.accent} />
          <Path d="M0 18L6 0H-6Z" fill={colors.accent} fillOpacity={0.3} />
          <Rect
            x={-6}
            y={-41}
            width={12}
            height={12}
            rx={2}
            fill={colors.text}
          />
          <Rect x={-6} y={-38} width={12} height={2} fill={colors.accentTint} />
        </G>
        <Circle r={2.5} fill={colors.surface} />
      </Svg>
    </View>
  );
}
