import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../core/format/use-formatter';
import { useServices } from '../../../core/services';
import { planReminders } from '../domain/reminder-plan';
import { useCases } from './case-queries';

/** Synchronises the phone's reminders with the cases, and opens the case of a pressed one. */
export function useCaseReminders(): void {
  const { t } = useTranslation('cases');
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  const { reminders } = useServices().platform;
  const { data: cases } = useCases();

  useEffect(() => {
    if (!cases) {
      return;
    }
    const scheduled = planReminders(cases, Date.now()).map(({ kind, summary, dueAt }) => ({
      id: `${summary.id} ${dueAt}`,
      requestId: summary.id,
      title: t(`reminders.${kind}.title`, { time: formatTime(summary.slotStart ?? dueAt) }),
      body: t(`reminders.${kind}.body`, { name: summary.repairerName }),
      dueAt,
    }));
    if (scheduled.length > 0) {
      reminders.requestPermission().catch(console.warn);
    }
    reminders.replaceAll(scheduled, t('reminders.channel')).catch(console.warn);
  }, [cases, formatTime, reminders, t]);

  useEffect(
    () =>
      reminders.subscribeToPress((requestId) => navigation.navigate('CaseDetail', { requestId })),
    [navigation, reminders],
  );
}
