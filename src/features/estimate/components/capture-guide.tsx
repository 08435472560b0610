import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Column, Row } from '../../../components/layout';
import type { Area } from '../../damage/domain/area';
import { CAPTURE_SCENES } from '../domain/capture-scenes';
import { CaptureIllustration, type Shot } from './capture-illustration';

const SHOTS: readonly Shot[] = ['wide', 'closeUp'];

interface CaptureGuideProps {
  readonly area: Area;
  readonly photoCount: number;
}

/** Shows the recommended shots that remain after `photoCount` photos. */
export function CaptureGuide({ area, photoCount }: CaptureGuideProps): ReactElement {
  const { t } = useTranslation('estimate');
  const scene = CAPTURE_SCENES[area];
  return (
    <>
      {SHOTS.slice(photoCount).map((shot) => (
        <Row key={shot} accessible gap="md">
          <CaptureIllustration scene={scene} shot={shot} />
          <Column gap="none" fill>
            <AppText variant="secondaryStrong">{t(`guide.shots.${shot}`)}</AppText>
            <AppText variant="secondary">
              {shot === 'wide' ? t(`guide.wide.${area}`) : t(`guide.closeUp.${scene.surface}`)}
            </AppText>
          </Column>
        </Row>
      ))}
    </>
  );
}
