import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Row } from '../../../components/layout';
import { colors, spacing } from '../../../theme/tokens';

/** A registration number, drawn with the two side bands of a French plate. */
export function NumberPlate({ plate }: { readonly plate: string }): ReactElement {
  return (
    <Row gap="xs" align="stretch" style={styles.plate}>
      <View style={styles.band} />
      <AppText variant="caption" style={styles.number}>
        {plate}
      </AppText>
      <View style={styles.band} />
    </Row>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    borderWidth: 1,
    borderRadius: spacing.xs,
  },
  band: { width: 6, backgroundColor: colors.primary },
  number: { padding: 2, letterSpacing: 0.8 },
});
