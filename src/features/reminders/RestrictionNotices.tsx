import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useRemindersState } from './useReminders';

const APPEARANCES = {
  notifications: { icon: 'bell-off', tone: 'error' },
  channel: { icon: 'bell-off', tone: 'error' },
  exactAlarms: { icon: 'clock', tone: 'warning' },
  battery: { icon: 'battery', tone: 'warning' },
} as const;

interface Props {
  /** The restrictions to warn about when they are active. */
  kinds: ReadonlyArray<keyof typeof APPEARANCES>;
}

/** Warns about system settings that stop alerts, and opens each of them. */
export function RestrictionNotices({ kinds }: Props) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { restrictions } = useRemindersState();
  return kinds
    .filter(kind => restrictions.includes(kind))
    .map(kind => (
      <Notice
        key={kind}
        {...APPEARANCES[kind]}
        title={t(`reminders.restrictions.${kind}.title`)}
        message={t(`reminders.restrictions.${kind}.message`)}
        action={{
          label: t('common.openSettings'),
          onPress: () => reminders.openSettings(kind),
        }}
      />
    ));
}
