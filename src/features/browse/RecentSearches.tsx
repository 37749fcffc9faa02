import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSaveErrorHandler } from '../../components/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import { sizes, spacing } from '../../styles/tokens';
import { useSubmitSearch } from './useSubmitSearch';
import { useSuggestedSearches } from './useSuggestedSearches';

export function RecentSearches() {
  const { t } = useTranslation();
  const { browse, recentSearches, reportError } = useServices();
  const searches = useStore(recentSearches.store);
  const suggestions = useSuggestedSearches();
  const handleSaveError = useSaveErrorHandler();
  const submitSearch = useSubmitSearch();

  useEffect(() => {
    recentSearches.load().catch(reportError);
  }, [recentSearches, reportError]);

  // Android's back button hides the keyboard without blurring the field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      Keyboard.dismiss();
      browse.setIsTyping(false);
    });
    return () => subscription.remove();
  }, [browse]);

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {searches.length > 0 && (
        <View>
          <View style={styles.titleRow}>
            <Text role="heading" variant="label" style={styles.fill}>
              {t('browse.recent.title')}
            </Text>
            <Button
              variant="link"
              label={t('browse.recent.clear')}
              onPress={() => recentSearches.deleteAll().catch(handleSaveError)}
            />
          </View>
          <ListCard>
            {searches.map(({ text }) => (
              <View key={text} style={styles.row}>
                <Touchable
                  aria-label={text}
                  onPress={() => submitSearch(text)}
                  style={styles.search}
                >
                  <Icon name="clock" size={18} color="secondaryText" />
                  <Text
                    variant="bodyLarge"
                    numberOfLines={1}
                    style={styles.fill}
                  >
                    {text}
                  </Text>
                </Touchable>
                <IconButton
                  icon={<Icon name="x" size={18} color="secondaryText" />}
                  variant="plain"
                  label={t('browse.recent.remove', { text })}
                  onPress={() =>
                    recentSearches.removeSearch(text).catch(handleSaveError)
                  }
                />
              </View>
            ))}
          </ListCard>
        </View>
      )}
      <View>
        <View style={styles.titleRow}>
          <Text role="heading" variant="label" style={styles.fill}>
            {t('browse.recent.suggestionTitle')}
          </Text>
        </View>
        <View style={styles.suggestions}>
          {suggestions.map(text => (
            <Button
              key={text}
              variant="surface"
              icon="search"
              isCompact
              label={text}
              onPress={() => submitSearch(text)}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.tabBarOverhang + spacing.lg,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  search: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: { flex: 1 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
