import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { Column, Divider } from '../../../components/layout';
import { SCREEN_CONTENT_STYLE } from '../../../components/screen-frame';
import type { Schemas } from '../../../core/api/types';
import { spacing } from '../../../theme/tokens';
import { useMapState } from '../data/use-map-state';
import { MapPage } from './map-page';

interface ResultsMapProps {
  /** Undefined while the results load. */
  readonly results: Schemas['QuoteList'] | undefined;
  readonly onQuotePress: (quote: Schemas['Quote']) => void;
  readonly onShowList: () => void;
}

export function ResultsMap({ results, onQuotePress, onShowList }: ResultsMapProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const [hasFailed, setHasFailed] = useState(false);
  const state = useMapState(results);

  function openPin(pinId: string): void {
    const quote = results?.items.find(({ repairer }) => repairer.id === pinId);
    if (quote) {
      onQuotePress(quote);
    }
  }

  if (hasFailed) {
    return (
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <EmptyState
          icon={MapPinOff}
          tone="danger"
          title={t('failure.title')}
          message={t('failure.message')}
        >
          <Button
            icon={RotateCw}
            label={t('common:actions.retry')}
            onPress={() => setHasFailed(false)}
          />
          <Button variant="secondary" label={t('failure.showList')} onPress={onShowList} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <Column gap="none" fill>
      <Divider />
      <MapPage state={state} onPinPress={openPin} onError={() => setHasFailed(true)} />
      <Divider />
      <AppText variant="secondary" align="center" style={styles.disclaimer}>
        {t('disclaimer')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
