import { useTranslation } from 'react-i18next';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';

const MAX_SUGGESTION_COUNT = 5;

/** Returns the example searches that have results in the saved directory. */
export function useSuggestedSearches(): string[] {
  const { t } = useTranslation();
  const texts = t('browse.recent.suggestions').split(',');
  const { data = [] } = useDirectoryQuery(
    ['suggestions', texts],
    async repository => {
      const pages = await Promise.all(
        texts.map(text =>
          repository.findPlaces({ text }, { offset: 0, limit: 1 }),
        ),
      );
      return texts.filter(
        (_text, index) =>
          pages[index]?.totalCount && !pages[index].correctedText,
      );
    },
  );
  return data.slice(0, MAX_SUGGESTION_COUNT);
}
