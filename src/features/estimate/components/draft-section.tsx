import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../../components/icon-tile';
import { LinkCard } from '../../../components/link-card';
import { Photo } from '../../../components/photo';
import { Section } from '../../../components/section';
import { useDamageTexts } from '../../damage/data/use-damage-texts';
import { convertAreaToZone } from '../../damage/domain/area';
import { listUsablePhotos } from '../domain/draft';
import { useDraft } from '../store/draft-context';

/** Links to the draft estimate. Renders nothing without one. */
export function DraftSection(): ReactElement | null {
  const { t } = useTranslation('estimate');
  const { formatAreas } = useDamageTexts();
  const navigation = useNavigation();
  const draft = useDraft();
  if (!draft || draft.items.length === 0) {
    return null;
  }

  const photos = draft.items.flatMap(listUsablePhotos);
  return (
    <Section title={t('draft.title')}>
      <LinkCard
        leading={
          photos[0] ? (
            <Photo source={photos[0]} style={styles.photo} />
          ) : (
            <IconTile icon={CarFront} />
          )
        }
        title={formatAreas(draft.items.map((item) => convertAreaToZone(item.area)))}
        description={t('draft.description', { count: photos.length })}
        onPress={() => {
          // Reason goes under Damages in the stack, so that the back button reaches it.
          navigation.navigate('Reason');
          navigation.navigate('Damages');
        }}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56 },
});
