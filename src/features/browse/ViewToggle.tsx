import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows, sizes } from '../../styles/tokens';

const VIEWS = ['list', 'map'] as const;

export function ViewToggle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { browse } = useServices();
  const currentView = useStore(browse.store, state => state.view);
  return (
    <View role="radiogroup" style={styles.track}>
      {VIEWS.map(view => {
        const isSelected = view === currentView;
        return (
          <Touchable
            key={view}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`browse.views.${view}`)}
            hasHaptic
            onPress={() => browse.setView(view)}
            style={styles.target}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <Icon
                name={view}
                size={18}
                color={isSelected ? 'onText' : 'text'}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 3 },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.text },
}));
