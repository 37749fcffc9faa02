import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { SearchField } from '../../components/SearchField';
import { useServices } from '../../hooks/useServices';
import { sizes } from '../../styles/tokens';
import { useCloseSearchOnBack } from './useCloseSearchOnBack';
import { useSubmitSearch } from './useSubmitSearch';

interface Props {
  /** Replaces the logo with a button that closes the recent searches. */
  isClosable: boolean;
}

export function BrowseSearchBar({ isClosable }: Props) {
  const { t } = useTranslation();
  const { browse } = useServices();
  const inputText = useStore(browse.store, state => state.inputText);
  const submitSearch = useSubmitSearch();
  useCloseSearchOnBack();

  return (
    <SearchField
      variant="raised"
      placeholder={t('browse.searchPlaceholder')}
      value={inputText}
      onChangeText={browse.setInputText}
      onFocus={() => browse.setIsTyping(true)}
      // An empty field stays active, because a tap on a recent search can blur it.
      onBlur={() => inputText !== '' && browse.setIsTyping(false)}
      onSubmitEditing={() => submitSearch(inputText)}
      leading={
        isClosable ? (
          <IconButton
            icon="arrow-left"
            variant="filled"
            label={t('browse.closeSearch')}
            onPress={() => submitSearch('')}
          />
        ) : (
          <Logo size={sizes.touchTarget} />
        )
      }
    />
  );
}
