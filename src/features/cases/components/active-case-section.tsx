import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { isOpenStatus } from '../domain/case-status';
import { CaseCard } from './case-card';

const MAX_CARD_COUNT = 3;

interface ActiveCaseSectionProps {
  readonly cases: readonly Schemas['CaseSummary'][];
}

/** The first open cases, for Home. Renders nothing without any. */
export function ActiveCaseSection({ cases }: ActiveCaseSectionProps): ReactElement | null {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  const openCases = cases.filter(({ status }) => isOpenStatus(status));
  if (openCases.length === 0) {
    return null;
  }
  return (
    <Section title={t('activeCases', { count: openCases.length })}>
      {openCases.slice(0, MAX_CARD_COUNT).map((summary) => (
        <CaseCard key={summary.id} summary={summary} />
      ))}
      {openCases.length > MAX_CARD_COUNT && (
        <Button
          compact
          variant="ghost"
          label={t('seeAll')}
          onPress={() => navigation.navigate('DriverTabs', { screen: 'Cases' })}
        />
      )}
    </Section>
  );
}
