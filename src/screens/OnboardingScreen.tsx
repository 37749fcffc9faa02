import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { CountryIllustration } from '../features/map/CountryIllustration';
import { OnboardingActions } from '../features/onboarding/OnboardingActions';
import { OnboardingPoint } from '../features/onboarding/OnboardingPoint';
import { createThemedStyles } from '../styles/theme';
import { radii, spacing } from '../styles/tokens';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.illustration}>
          <CountryIllustration />
        </View>
        <View style={styles.card}>
          <View style={styles.brand}>
            <Logo size={48} />
            <View style={styles.brandTexts}>
              <Text role="heading" variant="title">
                {t('common.appName')}
              </Text>
              <Text color="secondaryText">{t('onboarding.tagline')}</Text>
            </View>
          </View>
          <OnboardingPoint
            icon="info"
            title={t('onboarding.guideTitle')}
            text={t('onboarding.guideText')}
          />
          <OnboardingPoint
            icon="download-cloud"
            title={t('onboarding.offlineTitle')}
            text={t('onboarding.offlineText')}
          />
          <OnboardingPoint
            icon="lock"
            title={t('onboarding.privacyTitle')}
            text={t('onboarding.privacyText')}
          />
        </View>
      </ScrollView>
      <View
        style={[
          styles.actions,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        <OnboardingActions />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.mosqueTint },
  content: { flexGrow: 1 },
  illustration: { flex: 1, minHeight: 96 },
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
    borderTopLeftRadius: radii.hero + spacing.sm,
    borderTopRightRadius: radii.hero + spacing.sm,
    backgroundColor: colors.surface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  brandTexts: { flex: 1 },
  actions: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
