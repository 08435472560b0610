import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import type { PickerProblem } from '../data/use-photo-picker';

interface PickerProblemNoticeProps {
  readonly problem: PickerProblem | undefined;
  /** States the limit of the list that the photos go to. */
  readonly limitMessage: string;
}

export function PickerProblemNotice({
  problem,
  limitMessage,
}: PickerProblemNoticeProps): ReactElement | null {
  const { t } = useTranslation('estimate');
  if (!problem) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={problem === 'limit' ? limitMessage : t(`damages.pickerProblems.${problem}`)}
    >
      {problem === 'denied' && (
        <Button
          compact
          variant="secondary"
          label={t('damages.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Notice>
  );
}
