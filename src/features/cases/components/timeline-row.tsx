import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Column, Row } from '../../../components/layout';
import { colors, radii, spacing } from '../../../theme/tokens';

const MARK_SIZE = 22;

export type TimelineMark = 'done' | 'stopped' | 'current' | 'upcoming';

interface TimelineRowProps {
  readonly mark: TimelineMark;
  readonly title: string;
  readonly details?: readonly string[];
  /** When the step happened, under the details. */
  readonly timestamp?: string;
  readonly isLast: boolean;
}

export function TimelineRow({
  mark,
  title,
  details = [],
  timestamp,
  isLast,
}: TimelineRowProps): ReactElement {
  const isPast = mark === 'done' || mark === 'stopped';
  const Icon = mark === 'done' ? Check : X;
  return (
    <Row accessible role="listitem" gap="md" align="stretch">
      <Column gap="none" align="center">
        <View style={[styles.mark, styles[mark]]}>
          {isPast && <Icon size={13} color={colors.textOnDark} strokeWidth={3} />}
        </View>
        {!isLast && <View style={[styles.line, isPast && styles.pastLine]} />}
      </Column>
      <Column gap="none" fill style={!isLast && styles.spaced}>
        <AppText variant="bodyStrong" color={mark === 'upcoming' ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="secondary" color={timestamp ? 'text' : 'textSecondary'}>
            {detail}
          </AppText>
        ))}
        {timestamp && <AppText variant="secondary">{timestamp}</AppText>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.success },
  stopped: { backgroundColor: colors.textSecondary },
  current: { borderColor: colors.primary, borderWidth: 6 },
  upcoming: { borderColor: colors.border, borderWidth: 2 },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  pastLine: { backgroundColor: colors.success },
  spaced: { paddingBottom: spacing.md },
});
