import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { ErrorNotice } from '../../../components/notice';
import { PhotoStrip } from '../../../components/photo-strip';
import { Sheet } from '../../../components/sheet';
import type { Schemas } from '../../../core/api/types';
import { useIsOnline } from '../../../core/query/use-is-online';
import { spacing } from '../../../theme/tokens';
import { DamageTypeList } from '../../damage/components/damage-type-list';
import { SeverityPicker } from '../../damage/components/severity-picker';
import { WorkBadges } from '../../damage/components/work-badges';
import { convertZoneToArea } from '../../damage/domain/area';
import { getSeverityName } from '../../damage/domain/damage';
import { useCorrection } from '../data/request-queries';
import { PhotoQualityNotice } from './photo-quality-notice';

const DEFAULT_SEVERITY = 2;
export const ASSESSMENT_PHOTO_HEIGHT = 168;

function AssessmentNotes({
  assessment,
}: {
  readonly assessment: Schemas['Assessment'];
}): ReactElement {
  const { t } = useTranslation(['estimate', 'damage']);
  const { aiType, aiSeverity, corrected, sharesPanel } = assessment;
  return (
    <>
      {corrected && aiType && aiSeverity && (
        <AppText variant="secondary">
          {t('analysis.corrected', {
            type: t(`damage:types.${aiType}`).toLowerCase(),
            severity: t(`damage:severities.${getSeverityName(aiSeverity)}`).toLowerCase(),
          })}
        </AppText>
      )}
      {sharesPanel && <AppText variant="secondary">{t('analysis.sharesPanel')}</AppText>}
    </>
  );
}

interface AssessmentCardProps {
  readonly requestId: string;
  readonly item: Schemas['DamageItem'];
  readonly position: number;
  readonly onPhotoReplaced: () => void;
}

export function AssessmentCard({
  requestId,
  item,
  position,
  onPhotoReplaced,
}: AssessmentCardProps): ReactElement {
  const { t } = useTranslation(['estimate', 'damage', 'common']);
  const isOnline = useIsOnline();
  const correction = useCorrection(requestId, item.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { assessment } = item;
  const damage = correction.isPending ? correction.variables : assessment;

  return (
    <Card flush label={t('analysis.item', { position })}>
      <PhotoStrip flush photos={item.photos} height={ASSESSMENT_PHOTO_HEIGHT} />
      <Column style={styles.body}>
        <Row>
          <Column gap="none" fill>
            <AppText variant="secondary">{t(`damage:areas.${convertZoneToArea(item)}`)}</AppText>
            <AppText variant="title" role="heading">
              {damage ? t(`damage:types.${damage.damageType}`) : t('analysis.noResult')}
            </AppText>
          </Column>
          {damage && (
            <Button
              compact
              variant="ghost"
              icon={Pencil}
              label={t('common:actions.change')}
              disabled={!isOnline}
              style={styles.changeButton}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
        </Row>
        {assessment?.needsCheck && (
          <Badge tone="warning" icon={Eye} label={t('damage:needsCheck')} />
        )}
        {damage ? (
          <SeverityPicker
            zone={item.zone}
            damage={damage}
            disabled={!isOnline}
            onChange={correction.mutate}
          />
        ) : (
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('analysis.describe')}
            disabled={!isOnline}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
        {assessment && <WorkBadges assessment={assessment} />}
        {assessment && <AssessmentNotes assessment={assessment} />}
        <ErrorNotice error={correction.error} />
        {item.photos.map((photo, index) => (
          <PhotoQualityNotice
            key={photo.key}
            photo={photo}
            position={index + 1}
            onReplaced={onPhotoReplaced}
          />
        ))}
      </Column>
      <Sheet
        visible={isSheetVisible}
        title={t('analysis.typeSheetTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <DamageTypeList
          value={damage?.damageType}
          onChange={(damageType) => {
            setIsSheetVisible(false);
            correction.mutate({ damageType, severity: damage?.severity ?? DEFAULT_SEVERITY });
          }}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, paddingTop: spacing.md },
  changeButton: { marginRight: -spacing.sm },
});
