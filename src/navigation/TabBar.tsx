import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../styles/theme';
import { fonts, radii, shadows, sizes, spacing } from '../styles/tokens';
import type { TabParamList } from './types';

const ADD_BUTTON_SIZE = 66;
const ICON_SIZE = 22;
/** Five labels share the width, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.15;

const ICON_NAMES: Record<keyof TabParamList, IconName> = {
  Browse: 'search',
  Saved: 'heart',
  Reminders: 'bell',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderLabel(label: string, isSelected: boolean) {
    return (
      <Text
        variant="badge"
        color={isSelected ? 'text' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[styles.label, !isSelected && styles.unselectedLabel]}
      >
        {label}
      </Text>
    );
  }

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const isSelected = index === state.index;

    function selectTab() {
      // Lists listen to this event to scroll to the top.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        aria-label={t(`common.tabs.${name}`)}
        hasHaptic
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon
          name={ICON_NAMES[name]}
          size={ICON_SIZE}
          color={isSelected ? 'text' : 'secondaryText'}
        />
        {renderLabel(t(`common.tabs.${name}`), isSelected)}
      </Touchable>
    );
  });

  return (
    <View
      accessibilityRole={Platform.select({ ios: 'tabbar', default: 'tablist' })}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {tabs.slice(0, 2)}
      <Touchable
        aria-label={t('common.tabs.Add')}
        hasHaptic
        onPress={() => navigation.navigate('SubmissionForm')}
        style={[styles.tab, styles.addTab]}
      >
        <View style={styles.addButton}>
          <Icon name="plus" size={26} color="onHighlight" />
        </View>
        {renderLabel(t('common.tabs.Add'), false)}
      </Touchable>
      {tabs.slice(2)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.xs,
  },
  addTab: { marginTop: -sizes.tabBarOverhang, gap: 0 },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -2,
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: colors.background,
    backgroundColor: colors.highlight,
  },
  // With a fixed line height, iOS can shrink a fitted label to 4 points.
  label: { lineHeight: undefined },
  unselectedLabel: { fontFamily: fonts.regular },
}));
