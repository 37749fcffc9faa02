import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { useSaveErrorHandler } from '../../components/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import {
  getSystemLanguage,
  LANGUAGE_CHOICES,
  type LanguageChoice,
} from '../../services/preferencesService';

export function LanguageRow() {
  const { t } = useTranslation();
  const { preferences, deviceInfo } = useServices();
  const { languageChoice } = useStore(preferences.store);
  const handleSaveError = useSaveErrorHandler();
  const [isChoosing, setIsChoosing] = useState(false);
  const language =
    languageChoice === 'system'
      ? getSystemLanguage(deviceInfo)
      : languageChoice;

  function selectChoice(choice: LanguageChoice) {
    setIsChoosing(false);
    preferences.setLanguageChoice(choice).catch(handleSaveError);
  }

  return (
    <>
      <ListRow
        icon="globe"
        label={t('settings.language.title')}
        value={t(`settings.language.${language}`)}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={t('settings.language.title')}
        onClose={() => setIsChoosing(false)}
      >
        {LANGUAGE_CHOICES.map(choice => (
          <OptionRow
            key={choice}
            label={t(`settings.language.${choice}`)}
            isSelected={choice === languageChoice}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
