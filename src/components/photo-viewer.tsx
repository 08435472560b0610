import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../core/api/types';
import { colors, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Photo } from './photo';
import { ZoomView } from './zoom-view';

interface PhotoViewerProps {
  readonly photos: readonly Schemas['Photo'][];
  readonly initialIndex: number;
  readonly onClose: () => void;
}

/** Shows photos one at a time over the whole screen, for as long as it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const position = t('photoViewer.position', { current: index + 1, total: photos.length });

  function moveBy(offset: number): void {
    setIndex((index + offset + photos.length) % photos.length);
  }

  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row justify="flex-end" style={styles.bar}>
          <IconButton icon={X} color="textOnDark" label={t('actions.close')} onPress={onClose} />
        </Row>
        <View style={styles.stage}>
          {photo && (
            <ZoomView key={photo.key} onSwipe={moveBy}>
              <Photo
                source={photo}
                size="full"
                resizeMode="contain"
                label={position}
                style={styles.photo}
              />
            </ZoomView>
          )}
        </View>
        <Row justify="space-between" style={styles.bar}>
          <IconButton
            icon={ChevronLeft}
            color="textOnDark"
            label={t('photoViewer.previous')}
            disabled={photos.length === 1}
            onPress={() => moveBy(-1)}
          />
          <AppText variant="bodyStrong" color="textOnDark" aria-live="polite">
            {position}
          </AppText>
          <IconButton
            icon={ChevronRight}
            color="textOnDark"
            label={t('photoViewer.next')}
            disabled={photos.length === 1}
            onPress={() => moveBy(1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.surfaceDark },
  bar: { padding: spacing.sm },
  stage: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.transparent },
});
