import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../../components/icon-tile';
import { Photo } from '../../../components/photo';
import type { Schemas } from '../../../core/api/types';

interface CaseThumbnailProps {
  /** Absent once the photos are erased. */
  readonly photo: Schemas['Photo'] | undefined;
}

export function CaseThumbnail({ photo }: CaseThumbnailProps): ReactElement {
  return photo ? <Photo source={photo} style={styles.photo} /> : <IconTile icon={CarFront} />;
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56 },
});
