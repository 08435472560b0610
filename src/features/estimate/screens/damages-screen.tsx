import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { StackHeader } from '../../../components/header';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useIsOnline } from '../../../core/query/use-is-online';
import { AreaSelect } from '../components/area-select';
import { CarDiagram } from '../components/car-diagram';
import { DraftItemCard } from '../components/draft-item-card';
import { PhotoTips } from '../components/photo-tips';
import { CAR_PANELS, findPanelId } from '../domain/car-panels';
import {
  hasUserContent,
  isReadyForAnalysis,
  listUsablePhotos,
  MAX_ITEM_COUNT,
  type DraftItem,
} from '../domain/draft';
import { ESTIMATE_STEPS } from '../domain/steps';
import { useDraft, useDraftStore } from '../store/draft-context';

export function DamagesScreen({ navigation }: ScreenProps<'Damages'>): ReactElement {
  const { t } = useTranslation(['estimate', 'common']);
  const draft = useDraft();
  const draftStore = useDraftStore();
  const isOnline = useIsOnline();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [blockedAction, setBlockedAction] = useState<'add' | 'analyse'>();
  const [itemIdToRemove, setItemIdToRemove] = useState<string>();
  const items = draft?.items ?? [];

  // A new card is below the screen's edge from the second one on.
  const previousItemCount = useRef(items.length);
  useEffect(() => {
    if (items.length > previousItemCount.current) {
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
    previousItemCount.current = items.length;
  }, [items.length]);

  function addItem(selection: Pick<DraftItem, 'area' | 'panelId'>): void {
    if (items.length >= MAX_ITEM_COUNT) {
      setBlockedAction('add');
    } else {
      setBlockedAction(undefined);
      draftStore.addItem(selection);
    }
  }

  const requestRemoval = useCallback(
    (item: DraftItem): void => {
      setBlockedAction(undefined);
      if (hasUserContent(item)) {
        setItemIdToRemove(item.id);
      } else {
        draftStore.removeItem(item.id);
      }
    },
    [draftStore],
  );

  function startAnalysis(): void {
    if (draft && isReadyForAnalysis(draft)) {
      setBlockedAction(undefined);
      navigation.navigate('Analysis');
    } else {
      setBlockedAction('analyse');
    }
  }

  function getFooterMessage(): string | undefined {
    const missingCount = items.filter((item) => listUsablePhotos(item).length === 0).length;
    if (blockedAction === 'add') {
      return t('damages.itemLimit', { limit: MAX_ITEM_COUNT });
    }
    if (blockedAction === 'analyse' && items.length === 0) {
      return t('damages.itemRequired');
    }
    if (blockedAction === 'analyse' && missingCount > 0) {
      return t('damages.missingPhotos', { count: missingCount });
    }
    // The refused photo's card can be below the screen's edge.
    const rejectedIndex = items.findIndex((item) => item.photos.some((photo) => photo.rejection));
    return rejectedIndex < 0
      ? undefined
      : t('damages.checkRejected', { position: rejectedIndex + 1 });
  }

  const footerMessage = getFooterMessage();

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StackHeader title={t('damages.title')} step={ESTIMATE_STEPS.damages} />}
      footer={
        <>
          {footerMessage && <Notice tone="warning" message={footerMessage} />}
          {!isOnline && (
            <AppText variant="secondary" align="center">
              {t('damages.offlineHint')}
            </AppText>
          )}
          <Button
            icon={ScanSearch}
            label={t('damages.analyse')}
            disabled={!isOnline}
            onPress={startAnalysis}
          />
        </>
      }
    >
      <Card>
        <CarDiagram
          selectedPanelIds={items.flatMap((item) => item.panelId ?? findPanelId(item.area) ?? [])}
          onPanelPress={(panelId) => addItem({ area: CAR_PANELS[panelId].area, panelId })}
        />
        {items.length === 0 ? (
          <AppText variant="heading" align="center">
            {t('damages.diagramPrompt')}
          </AppText>
        ) : (
          <AppText variant="secondary" align="center">
            {t('damages.diagramHint', { current: items.length, limit: MAX_ITEM_COUNT })}
          </AppText>
        )}
      </Card>
      {items.map((item, index) => (
        <DraftItemCard
          key={item.id}
          item={item}
          position={index + 1}
          isPhotoRequired={blockedAction === 'analyse'}
          onRemove={requestRemoval}
        />
      ))}
      <AreaSelect
        // The dropdown keeps its last choice, so each added item remounts it.
        key={`${items.length} ${blockedAction}`}
        label={t(items.length === 0 ? 'damages.chooseFromList' : 'damages.addAnother')}
        onChange={(area) => addItem({ area })}
      />
      {items.length === 0 && <PhotoTips />}
      <ConfirmationSheet
        visible={itemIdToRemove !== undefined}
        title={t('damages.removeTitle')}
        message={t('damages.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        onClose={() => setItemIdToRemove(undefined)}
        onConfirm={() => {
          if (itemIdToRemove) {
            draftStore.removeItem(itemIdToRemove);
          }
          setItemIdToRemove(undefined);
        }}
      />
    </Screen>
  );
}
