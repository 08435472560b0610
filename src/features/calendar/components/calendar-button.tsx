import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/chip';

export function CalendarButton(): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  return (
    <Chip icon={CalendarDays} label={t('title')} onPress={() => navigation.navigate('Calendar')} />
  );
}
