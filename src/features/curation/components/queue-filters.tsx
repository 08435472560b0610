import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { HorizontalScroll } from '../../../components/horizontal-scroll';
import { Column } from '../../../components/layout';
import { SegmentedControl } from '../../../components/segmented-control';
import { TextField } from '../../../components/text-field';
import type { Schemas } from '../../../core/api/types';
import { colors, sizes, spacing } from '../../../theme/tokens';

const STATUSES = ['pending', 'approved', 'suspended', 'rejected'] as const;
const MAX_SEARCH_LENGTH = 100;
// Four French labels need this width. The control scrolls when larger text needs more.
const MIN_CONTROL_WIDTH = 280;

interface QueueFiltersProps {
  readonly status: Schemas['RepairerStatus'];
  readonly searchText: string;
  readonly onStatusChange: (status: Schemas['RepairerStatus']) => void;
  readonly onSearchTextChange: (text: string) => void;
}

export function QueueFilters({
  status,
  searchText,
  onStatusChange,
  onSearchTextChange,
}: QueueFiltersProps): ReactElement {
  const { t } = useTranslation('curation');
  const { width, fontScale } = useWindowDimensions();
  return (
    <Column>
      <HorizontalScroll>
        <View style={{ width: Math.max(width - 2 * spacing.xl, MIN_CONTROL_WIDTH * fontScale) }}>
          <SegmentedControl
            proportional
            label={t('queue.statusLabel')}
            options={STATUSES.map((value) => ({ value, label: t(`queue.statuses.${value}`) }))}
            value={status}
            onChange={onStatusChange}
          />
        </View>
      </HorizontalScroll>
      <TextField
        inlineLabel
        label={t('queue.search')}
        value={searchText}
        onChangeText={onSearchTextChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        trailing={<Search size={sizes.icon} color={colors.textSecondary} />}
      />
    </Column>
  );
}
