import { useTranslation } from 'react-i18next';
import { isHttpsUrl } from '../domain/links';
import { useServices } from '../hooks/useServices';
import { showToast } from './Toast';

/** Hands text and URLs to other apps. A failure is shown as a toast. */
export function useExternalActions() {
  const { t } = useTranslation();
  const { linkOpener, textSharer } = useServices();

  function shareText(text: string): void {
    textSharer
      .shareText(text)
      .catch(() =>
        showToast(t('detail.shareFailed'), { icon: 'alert-circle' }),
      );
  }

  function copyText(text: string): void {
    textSharer.copyText(text).then(
      () => showToast(t('detail.copied')),
      () => showToast(t('detail.copyFailed'), { icon: 'alert-circle' }),
    );
  }

  /** If no app handles `url`, offers to copy `fallbackText` instead. */
  function openUrl(
    url: string,
    failureMessage: string,
    fallbackText: string,
  ): void {
    linkOpener.openUrl(url).catch(() =>
      showToast(failureMessage, {
        icon: 'alert-circle',
        action: {
          label: t('detail.copy'),
          onPress: () => copyText(fallbackText),
        },
      }),
    );
  }

  function openWebPage(url: string): void {
    if (isHttpsUrl(url)) {
      openUrl(url, t('detail.linkFailed'), url);
    } else {
      showToast(t('detail.linkFailed'), { icon: 'alert-circle' });
    }
  }

  return { shareText, copyText, openUrl, openWebPage };
}
