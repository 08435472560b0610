import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { useIsOnline } from '../../../core/query/use-is-online';
import { PickerProblemNotice } from '../../photos/components/picker-problem-notice';
import { usePhotoPicker } from '../../photos/data/use-photo-picker';
import { MAX_PHOTOS_PER_ITEM } from '../domain/draft';
import { useDraftStore } from '../store/draft-context';

interface PhotoQualityNoticeProps {
  readonly photo: Schemas['Photo'];
  readonly position: number;
  /** Called once the draft has another photo in place of `photo`. */
  readonly onReplaced: () => void;
}

/** Says why a photo is hard to judge, and offers to replace it. Renders nothing for a good one. */
export function PhotoQualityNotice({
  photo,
  position,
  onReplaced,
}: PhotoQualityNoticeProps): ReactElement | null {
  const { t } = useTranslation('estimate');
  const draftStore = useDraftStore();
  const isOnline = useIsOnline();
  const picker = usePhotoPicker(1, async (sourceUri) => {
    await draftStore.replacePhoto(photo.key, sourceUri);
    onReplaced();
  });
  // A dark photo also blurs, so more light is the advice for both.
  const issue = photo.qualityIssues?.includes('dark') ? 'dark' : photo.qualityIssues?.[0];
  if (!issue) {
    return null;
  }

  const buttonProps = {
    compact: true,
    variant: 'secondary',
    disabled: !isOnline || picker.isPicking,
    style: styles.button,
  } as const;
  return (
    <>
      <Notice
        tone="warning"
        title={t(`quality.${issue}.title`, { position })}
        message={t(`quality.${issue}.advice`)}
      >
        <Row wrap>
          <Button
            {...buttonProps}
            icon={Camera}
            label={t('quality.retake')}
            accessibilityLabel={t('quality.retakeLabel', { position })}
            onPress={() => void picker.pickPhotos('camera')}
          />
          <Button
            {...buttonProps}
            icon={Images}
            label={t('damages.origins.gallery')}
            accessibilityLabel={t('quality.galleryLabel', { position })}
            onPress={() => void picker.pickPhotos('gallery')}
          />
        </Row>
      </Notice>
      <PickerProblemNotice
        problem={picker.problem}
        limitMessage={t('damages.photoLimit', { limit: MAX_PHOTOS_PER_ITEM })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
