import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { TabHeader } from '../../../components/header';
import { Column, Row } from '../../../components/layout';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import { useShop } from '../../shop/data/shop-queries';
import { CasesChart } from '../components/cases-chart';
import { FigureGrid } from '../components/figure-grid';
import { RatingsCard } from '../components/ratings-card';
import { useDashboard } from '../data/dashboard-queries';

const SKELETON = (
  <>
    {[1, 2].map((row) => (
      <Row key={row} gap="md">
        {[1, 2].map((column) => (
          <Column key={column} fill>
            <SkeletonCard lineCount={1} />
          </Column>
        ))}
      </Row>
    ))}
    <SkeletonCard hasPhoto lineCount={1} />
  </>
);

function hasActivity(dashboard: Schemas['Dashboard']): boolean {
  const { quotedRequestCount, answeredCount, completedCount, ratingCount } = dashboard;
  return quotedRequestCount + answeredCount + completedCount + ratingCount > 0;
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const query = useDashboard();
  const { data: shop } = useShop();

  return (
    <Screen query={query} header={<TabHeader title={t('title')} subtitle={shop?.businessName} />}>
      <QueryState query={query} skeleton={SKELETON}>
        {(dashboard) =>
          hasActivity(dashboard) ? (
            <>
              <FigureGrid dashboard={dashboard} />
              <CasesChart months={dashboard.months} />
              <RatingsCard
                starCounts={dashboard.starCounts}
                onOpenReviews={() =>
                  shop && navigation.navigate('Reviews', { repairerId: shop.id })
                }
              />
            </>
          ) : (
            <EmptyState icon={ChartColumn} title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('empty.action')} onPress={() => navigation.navigate('Offers')} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
