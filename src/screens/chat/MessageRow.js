import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import DaySeparator from './DaySeparator';
import FailedMessageActions from './FailedMessageActions';
import MessagePhoto from './MessagePhoto';
import MessageProduct from './MessageProduct';
import MessageStatus from './MessageStatus';

function MessageRow({ message, startsDay }) {
  const { sender, text, product, sentAt, delivery } = message;
  const hasPhoto = Boolean(message.image || message.attachment);

  return (
    <View style={styles.row}>
      {startsDay && <DaySeparator instant={sentAt} />}
      <View
        style={[
          styles.bubble,
          styles[sender],
          hasPhoto && styles.photoBubble,
          product && styles.productBubble,
        ]}
      >
        {hasPhoto && <MessagePhoto message={message} />}
        <View style={styles.content}>
          {product && (
            <MessageProduct product={product} hasOffer={sender === 'agent'} />
          )}
          {Boolean(text) && (
            <AppText selectable variant="bodyLarge">
              {text}
            </AppText>
          )}
          <MessageStatus message={message} />
        </View>
      </View>
      {delivery === 'failed' && <FailedMessageActions message={message} />}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, marginTop: spacing.sm },
  bubble: { maxWidth: '86%', padding: spacing.xs, borderRadius: radii.card },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accentTintStrong,
  },
  agent: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  photoBubble: { width: 260 },
  productBubble: { width: 300 },
  content: {
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
