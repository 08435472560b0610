import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../theme/tokens';
import {
  SCREEN_CONTENT_STYLE,
  ScreenFrame,
  useRefreshControl,
  type FrameProps,
} from './screen-frame';

interface ScreenProps extends FrameProps {
  readonly children: ReactNode;
  readonly scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen whose content scrolls, and keeps the focused field above the keyboard. */
export function Screen({ children, scrollRef, ...frameProps }: ScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(frameProps.query);
  return (
    <ScreenFrame {...frameProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
