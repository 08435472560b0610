import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/button';
import { Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { useIsCompact } from '../../../components/use-is-compact';
import type { Schemas } from '../../../core/api/types';
import { useIsOnline } from '../../../core/query/use-is-online';
import { spacing } from '../../../theme/tokens';
import { useShopLinks } from '../data/use-shop-links';

interface ShopShortcutsProps {
  readonly requestId: string;
  readonly contact: Schemas['ShopContact'];
  readonly canMove: boolean;
}

export function ShopShortcuts({ requestId, contact, canMove }: ShopShortcutsProps): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { address, callShop, openDirections, hasFailed } = useShopLinks(contact);
  // Three buttons fit a compact window only with their icons above their labels.
  const isStacked = useIsCompact() && canMove;
  const appearance = {
    compact: true,
    variant: 'onDarkSecondary',
    style: [styles.button, isStacked && styles.stacked],
  } satisfies Partial<ButtonProps>;
  return (
    <>
      <Row wrap>
        <Button
          {...appearance}
          icon={Navigation}
          label={t('actions.directions')}
          onPress={openDirections}
        />
        <Button {...appearance} icon={Phone} label={t('actions.call')} onPress={callShop} />
        {canMove && (
          <Button
            {...appearance}
            icon={CalendarClock}
            label={t('actions.move')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('SlotPicker', { requestId })}
          />
        )}
      </Row>
      {hasFailed && (
        <Notice tone="warning" message={t('linkFailed', { address, phone: contact.phone })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  stacked: { flexDirection: 'column', gap: 2, paddingHorizontal: spacing.xs },
});
