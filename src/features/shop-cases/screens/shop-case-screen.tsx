import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/button';
import { DarkSkeletonCard } from '../../../components/dark-skeleton-card';
import { StackHeader } from '../../../components/header';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useIsOnline } from '../../../core/query/use-is-online';
import { ShopCaseContent } from '../components/shop-case-content';
import { useCommandSheet } from '../components/use-command-sheet';
import { useShopCase } from '../data/shop-case-queries';
import { useCaseTexts } from '../data/use-case-texts';
import { groupActions } from '../domain/actions';

const SKELETON = (
  <>
    <DarkSkeletonCard />
    <SkeletonCard hasPhoto lineCount={2} />
    <SkeletonCard lineCount={3} />
  </>
);

export function ShopCaseScreen({ navigation, route }: ScreenProps<'ShopCase'>): ReactElement {
  const { submissionId } = route.params;
  const { t } = useTranslation('shopCases');
  const { formatDriver } = useCaseTexts();
  const isOnline = useIsOnline();
  const caseQuery = useShopCase(submissionId);
  const shopCase = caseQuery.data;
  const { startAction, sheet } = useCommandSheet();
  const { primaryAction, alternativeAction, otherActions } = groupActions(shopCase?.actions ?? []);

  function renderButton(
    action: Schemas['ShopCaseAction'],
    buttonProps: Pick<ButtonProps, 'variant' | 'style'>,
  ): ReactElement {
    const isWithdrawal = action === 'decline' && shopCase?.submission.status === 'accepted';
    return (
      <Button
        key={action}
        {...buttonProps}
        label={t(`actions.${isWithdrawal ? 'withdraw' : action}`)}
        disabled={!isOnline}
        onPress={() => startAction({ submissionId, action, vehicle: shopCase?.booking?.vehicle })}
      />
    );
  }

  function openThread({ customer, city }: Schemas['ShopCase']): void {
    navigation.navigate(
      'Thread',
      { submissionId, title: formatDriver(customer?.name, city), isOpen: true },
      { pop: true },
    );
  }

  const title = shopCase
    ? t('detail.title', { reference: shopCase.reference })
    : t('detail.pendingTitle');

  return (
    <Screen
      query={caseQuery}
      header={
        <StackHeader
          title={title}
          action={
            shopCase?.submission.isThreadOpen && (
              <IconButton
                icon={MessageCircle}
                color="primary"
                label={t('detail.openThread')}
                onPress={() => openThread(shopCase)}
              />
            )
          }
        />
      }
      footer={
        (primaryAction ?? alternativeAction) && (
          <Row wrap>
            {alternativeAction &&
              renderButton(alternativeAction, { variant: 'secondary', style: styles.alternative })}
            {primaryAction && renderButton(primaryAction, { style: styles.primary })}
          </Row>
        )
      }
    >
      <QueryState query={caseQuery} skeleton={SKELETON}>
        {(loadedCase) => <ShopCaseContent shopCase={loadedCase} />}
      </QueryState>
      {otherActions.map((action) => renderButton(action, { variant: 'danger' }))}
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  alternative: { flexGrow: 1 },
  primary: { flexGrow: 3, flexShrink: 1 },
});
