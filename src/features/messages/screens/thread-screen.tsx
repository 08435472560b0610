import FolderOpen from 'lucide-react-native/icons/folder-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type FlatList } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { IconButton } from '../../../components/icon-button';
import { Notice } from '../../../components/notice';
import { QueryState } from '../../../components/query-state';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from '../../../components/screen-frame';
import type { Schemas } from '../../../core/api/types';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useUser } from '../../../core/session/use-user';
import { colors } from '../../../theme/tokens';
import { MessageComposer } from '../components/message-composer';
import { MessageList } from '../components/message-list';
import { ThreadSkeleton } from '../components/thread-skeleton';
import { useMessages, useReadReceipt } from '../data/message-queries';

const THREAD_POLL_INTERVAL_MS = 10_000;

/** Takes the height by which the keyboard lifts the footer, which would cover the newest messages. */
function KeyboardSpacer(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(0, -keyboardOffset.value - bottom) }));
  return <Animated.View style={style} />;
}

export function ThreadScreen({ navigation, route }: ScreenProps<'Thread'>): ReactElement {
  const { submissionId, title, isOpen } = route.params;
  const { t } = useTranslation('messages');
  // A driver opens a thread from its case, and a repairer also from the Messages tab.
  const isRepairer = useUser()?.role === 'repairer';
  const listRef = useRef<FlatList<Schemas['Message']>>(null);
  const messagesQuery = useMessages(submissionId, THREAD_POLL_INTERVAL_MS);
  useReadReceipt(submissionId, messagesQuery);

  return (
    <ScreenFrame
      query={messagesQuery}
      header={
        <StackHeader
          title={title}
          action={
            isRepairer && (
              <IconButton
                icon={FolderOpen}
                color="primary"
                label={t('openCase')}
                onPress={() => navigation.navigate('ShopCase', { submissionId }, { pop: true })}
              />
            )
          }
        />
      }
      footer={
        isOpen ? (
          <MessageComposer
            submissionId={submissionId}
            onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        ) : (
          <Notice tone="neutral" message={t('closed')} />
        )
      }
    >
      {messagesQuery.data?.length ? (
        <MessageList ref={listRef} query={messagesQuery} />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.state]}
        >
          <QueryState query={messagesQuery} skeleton={<ThreadSkeleton />}>
            {() => (
              <EmptyState
                icon={MessageCircle}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
          </QueryState>
        </ScrollView>
      )}
      <KeyboardSpacer />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // The background and alignment of the list that replaces the state.
  state: { justifyContent: 'flex-end', backgroundColor: colors.surface },
});
