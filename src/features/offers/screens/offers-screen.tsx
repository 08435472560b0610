import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { Button } from '../../../components/button';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { ListScreen } from '../../../components/list-screen';
import type { Schemas } from '../../../core/api/types';
import type { ScreenProps } from '../../../core/navigation/routes';
import { OfferCard } from '../components/offer-card';
import { useEndOffer, useShopOffers } from '../data/offer-queries';

export function OffersScreen({ navigation }: ScreenProps<'Offers'>): ReactElement {
  const { t } = useTranslation('offers');
  const query = useShopOffers();
  const endOffer = useEndOffer();
  // The offer outlives `isSheetOpen`, so that the sheet keeps its text while it closes.
  const [offerToEnd, setOfferToEnd] = useState<Schemas['Offer']>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderOffer({ item }: ListRenderItemInfo<Schemas['ShopOffer']>): ReactElement {
    return (
      <OfferCard
        shopOffer={item}
        onEdit={() => navigation.navigate('OfferEditor', { offer: item.offer })}
        onEnd={() => {
          endOffer.reset();
          setOfferToEnd(item.offer);
          setIsSheetOpen(true);
        }}
      />
    );
  }

  return (
    <>
      <ListScreen
        query={query}
        header={<StackHeader title={t('title')} />}
        footer={
          !query.isLoadingError && (
            <Button
              icon={Plus}
              label={t('create')}
              onPress={() => navigation.navigate('OfferEditor', {})}
            />
          )
        }
        keyExtractor={({ offer }) => offer.id}
        renderItem={renderOffer}
        getSectionTitle={({ status }) => t(`statuses.${status}`)}
        itemSkeleton={{ lineCount: 3 }}
        empty={<EmptyState icon={Tag} title={t('empty.title')} message={t('empty.message')} />}
      />
      {offerToEnd && (
        <ConfirmationSheet
          visible={isSheetOpen}
          title={t('end.title')}
          message={t('end.message', { title: offerToEnd.title })}
          confirmLabel={t('end.confirm')}
          mutation={endOffer}
          onConfirm={() =>
            endOffer.mutate(offerToEnd.id, { onSuccess: () => setIsSheetOpen(false) })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
