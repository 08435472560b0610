import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { Notice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useDamageTexts } from '../../damage/data/use-damage-texts';
import { useRequest } from '../../estimate/data/request-queries';
import { useDropItem } from '../../estimate/data/use-drop-item';
import { ShareRow } from './share-row';

type ItemShare = Schemas['ItemShare'];

interface ItemSharesProps {
  readonly requestId: string;
  readonly quote: Schemas['Quote'];
  readonly onQuoteChange: (quote: Schemas['Quote']) => void;
}

/** Each damage's part of a quote of several, with a way to leave one out. */
export function ItemShares({ requestId, quote, onQuoteChange }: ItemSharesProps): ReactElement {
  const { t } = useTranslation(['quotes', 'damage']);
  const { formatPrice } = useFormatter();
  const { formatAreas } = useDamageTexts();
  const items = useRequest(requestId).data?.items;
  const dropItem = useDropItem(requestId, quote.repairer.id);
  // The selection outlives the sheet, so that its text stays while it closes.
  const [selection, setSelection] = useState<{
    share: ItemShare;
    name: string;
    totalCents: number;
  }>();
  const [isConfirming, setIsConfirming] = useState(false);

  function formatName(share: ItemShare): string {
    const damageType = items?.find(({ id }) => id === share.itemId)?.assessment?.damageType;
    const area = formatAreas([share]);
    return damageType ? `${area} · ${t(`damage:types.${damageType}`)}` : area;
  }

  function requestDrop(share: ItemShare): void {
    dropItem.reset();
    setSelection({ share, name: formatName(share), totalCents: quote.totalCents });
    setIsConfirming(true);
  }

  function confirmDrop({ itemId }: ItemShare): void {
    dropItem.mutate(itemId, {
      onSuccess: (newQuote) => {
        setIsConfirming(false);
        onQuoteChange(newQuote);
      },
    });
  }

  return (
    <>
      {dropItem.isSuccess && (
        <Notice
          tone="success"
          message={t('shares.dropped', { total: formatPrice(quote.totalCents) })}
        />
      )}
      {quote.itemShares.length > 1 && (
        <Card label={t('shares.title')}>
          <AppText variant="overline" role="heading">
            {t('shares.title')}
          </AppText>
          {quote.itemShares.map((share) => (
            <ShareRow
              key={share.itemId}
              name={formatName(share)}
              amountCents={share.amountCents}
              totalCents={quote.totalCents}
              onDrop={() => requestDrop(share)}
            />
          ))}
          <AppText variant="secondary">{t('shares.hint')}</AppText>
        </Card>
      )}
      {selection && (
        <ConfirmationSheet
          visible={isConfirming}
          title={t('shares.confirmTitle')}
          message={t('shares.confirmMessage', {
            name: selection.name,
            total: formatPrice(selection.totalCents),
            newTotal: formatPrice(selection.share.totalWithoutCents ?? 0),
          })}
          confirmLabel={t('shares.confirm')}
          cancelLabel={t('shares.keep')}
          mutation={dropItem}
          onConfirm={() => confirmDrop(selection.share)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
