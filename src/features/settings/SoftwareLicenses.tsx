import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import licenseGroups from '../../assets/licenses.gen.json';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

const LICENSES = [...new Set(licenseGroups.map(group => group.license))].sort();

function findGroups(license: string) {
  return licenseGroups.filter(group => group.license === license);
}

/** One row for each licence, which opens its copyright notices and terms. */
export function SoftwareLicenses() {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState<string>();
  return (
    <>
      <ListCard>
        {LICENSES.map(license => (
          <ListRow
            key={license}
            label={license}
            value={t('settings.sources.componentCount', {
              count: findGroups(license).flatMap(group => group.works).length,
            })}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </ListCard>
      {openLicense && (
        <BottomSheet
          isVisible
          title={openLicense}
          onClose={() => setOpenLicense(undefined)}
        >
          {findGroups(openLicense).map(({ terms, works }) => (
            <View key={terms} style={styles.group}>
              {works.map(({ name, copyright }) => (
                <View key={name}>
                  <Text variant="label">{name}</Text>
                  {copyright ? (
                    <Text variant="caption">{copyright}</Text>
                  ) : null}
                </View>
              ))}
              <Text variant="caption" color="secondaryText">
                {terms}
              </Text>
            </View>
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.lg },
});
