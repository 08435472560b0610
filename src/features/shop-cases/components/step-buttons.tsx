import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { spacing } from '../../../theme/tokens';

interface StepButtonsProps {
  readonly decrementLabel: string;
  readonly incrementLabel: string;
  readonly onStep: (direction: -1 | 1) => void;
}

/** The minus and plus buttons at the end of a numeric text field. */
export function StepButtons({
  decrementLabel,
  incrementLabel,
  onStep,
}: StepButtonsProps): ReactElement {
  return (
    <Row gap="xs" style={styles.buttons}>
      <IconButton icon={Minus} color="primary" label={decrementLabel} onPress={() => onStep(-1)} />
      <IconButton icon={Plus} color="primary" label={incrementLabel} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { marginRight: -spacing.sm },
});
