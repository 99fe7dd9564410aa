import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import IconButton from '../../components/view/IconButton';
import NextPageFooter from '../../components/view/NextPageFooter';
import { colors } from '../../styles/colors';
import { radii, screenPadding, spacing } from '../../styles/layout';
import MessageRow from './MessageRow';
import { createThreadRows } from './createThreadRows';
import useOlderMessages from './useOlderMessages';

// Within this distance of the latest message, the list follows new ones.
const AUTOSCROLL_THRESHOLD = 120;
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
};

// The key does not change when a queued message is replaced by the server's copy.
function getRowKey({ message }) {
  return `${message.sender}:${message.clientId}`;
}

function renderRow({ item }) {
  return <MessageRow {...item} />;
}

export default function MessageList({ messages }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const olderMessages = useOlderMessages();
  const rows = useMemo(() => createThreadRows(messages), [messages]);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  const lastMessage = messages.at(-1);
  const lastQueuedId =
    lastMessage.delivery === 'queued' ? lastMessage.clientId : null;

  function scrollToLatest() {
    listRef.current.scrollToOffset({ offset: 0 });
  }

  useEffect(() => {
    if (lastQueuedId) {
      scrollToLatest();
    }
  }, [lastQueuedId]);

  // An inverted list stays at the latest message when the keyboard opens or a row grows.
  return (
    <>
      <FlatList
        inverted
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListFooterComponent={<NextPageFooter query={olderMessages} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        // Android closes a row's sheet when the keyboard makes the list clip that row.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenPadding}
        onEndReached={olderMessages.fetchNextPage}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          variant="surface"
          label={t('chat.scrollToLatest')}
          style={styles.scrollButton}
          onPress={scrollToLatest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
});
