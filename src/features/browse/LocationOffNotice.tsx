import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import type { LocationOffReason } from './useNearMe';

interface Props {
  reason: LocationOffReason;
}

export function LocationOffNotice({ reason }: Props) {
  const { t } = useTranslation();
  const { linkOpener, reportError } = useServices();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => linkOpener.openAppSettings().catch(reportError),
  };
  return (
    <Notice
      icon="map-pin"
      title={t('browse.nearMe.locationOff')}
      message={t(`browse.nearMe.${reason}`)}
      // The app's settings page has the permission, but not the system switch.
      action={reason === 'denied' ? settingsAction : undefined}
    />
  );
}
