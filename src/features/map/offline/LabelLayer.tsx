import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Anchor, ANCHOR_RADIUS } from './Anchor';
import type { Label } from './labels';

interface Props {
  labels: Label[];
  layerScale: number;
}

export const LabelLayer = memo(function Labels({ labels, layerScale }: Props) {
  return (
    <View style={styles.layer}>
      {labels.map(({ key, kind, text, box, anchor }) => (
        <Anchor key={key} point={anchor} layerScale={layerScale}>
          <Text
            aria-hidden
            variant="badge"
            color={kind === 'town' ? 'secondaryText' : 'text'}
            align="center"
            allowFontScaling={false}
            numberOfLines={1}
            style={[
              styles.label,
              {
                left: ANCHOR_RADIUS + box.x - anchor.x,
                top: ANCHOR_RADIUS + box.y - anchor.y,
                width: box.width,
                maxWidth: box.width,
              },
            ]}
          >
            {text}
          </Text>
        </Anchor>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', userSelect: 'none' },
});
