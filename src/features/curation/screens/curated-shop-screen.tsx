import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { StackHeader } from '../../../components/header';
import { Row } from '../../../components/layout';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useIsOnline } from '../../../core/query/use-is-online';
import { ShopSkeleton } from '../../shop/components/shop-skeleton';
import { DecisionSheet } from '../components/decision-sheet';
import { ShopFile } from '../components/shop-file';
import { useCuratedShop } from '../data/approval-queries';
import { CURATOR_DECISIONS, isAdverseDecision, type CuratorDecision } from '../domain/decision';

export function CuratedShopScreen({ route }: ScreenProps<'CuratedShop'>): ReactElement {
  const { t } = useTranslation('curation');
  const isOnline = useIsOnline();
  const shopQuery = useCuratedShop(route.params.repairerId);
  const curatedShop = shopQuery.data;
  // The latest kind stays after its sheet closes, so that a typed note is kept.
  const [selectedKind, setSelectedKind] = useState<CuratorDecision>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const kinds = CURATOR_DECISIONS.filter((kind) => curatedShop?.allowedDecisions.includes(kind));

  function openDecision(kind: CuratorDecision): void {
    setSelectedKind(kind);
    setIsSheetVisible(true);
    // The sheet states the current number of requests that a suspension declines.
    if (kind === 'suspend') {
      void shopQuery.refetch();
    }
  }

  return (
    <Screen
      query={shopQuery}
      header={<StackHeader title={t('file.title')} />}
      footer={
        kinds.length > 0 && (
          <Row wrap>
            {kinds.map((kind) => (
              <Button
                key={kind}
                variant={isAdverseDecision(kind) ? 'danger' : 'primary'}
                label={t(`decision.${kind}.action`)}
                disabled={!isOnline}
                style={styles.action}
                onPress={() => openDecision(kind)}
              />
            ))}
          </Row>
        )
      }
    >
      <QueryState query={shopQuery} skeleton={<ShopSkeleton />}>
        {(data) => <ShopFile curatedShop={data} />}
      </QueryState>
      {curatedShop && selectedKind && (
        <DecisionSheet
          key={selectedKind}
          curatedShop={curatedShop}
          kind={selectedKind}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
