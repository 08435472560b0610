import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/icon-tile';
import { LinkCard } from '../../../components/link-card';
import { Notice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useCaseTexts } from '../../shop-cases/data/use-case-texts';

interface ConflictListProps {
  readonly conflicts: readonly Schemas['ShopCaseSummary'][];
}

export function ConflictList({ conflicts }: ConflictListProps): ReactElement | null {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { formatDriver, formatVehicle } = useCaseTexts();
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t('conflicts.title', { count: conflicts.length })}
        message={t('conflicts.message')}
      />
      {conflicts.map(({ id, reference, slotStart, customerName, city, vehicle }) => (
        <LinkCard
          key={id}
          leading={<IconTile icon={CalendarX} tone="warning" />}
          title={slotStart ? formatDateTime(slotStart) : reference}
          description={[formatDriver(customerName, city), vehicle && formatVehicle(vehicle)]
            .filter(Boolean)
            .join('\n')}
          onPress={() => navigation.navigate('ShopCase', { submissionId: id })}
        />
      ))}
    </>
  );
}
