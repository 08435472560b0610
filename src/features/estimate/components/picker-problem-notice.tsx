import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/notice';
import type { PickerProblem } from '../../photos/data/use-photo-picker';
import { MAX_PHOTOS_PER_ITEM } from '../domain/draft';

interface PickerProblemNoticeProps {
  readonly problem: PickerProblem | undefined;
}

export function PickerProblemNotice({ problem }: PickerProblemNoticeProps): ReactElement | null {
  const { t } = useTranslation('estimate');
  if (!problem) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t(`damages.pickerProblems.${problem}`, { limit: MAX_PHOTOS_PER_ITEM })}
    />
  );
}
