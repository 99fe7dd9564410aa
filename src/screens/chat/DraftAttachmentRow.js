import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import IconButton from '../../components/view/IconButton';
import { spacing } from '../../styles/layout';

export default function DraftAttachmentRow({
  thumbnail,
  title,
  subtitle,
  removeLabel,
  onRemove,
}) {
  return (
    <View style={styles.row}>
      {thumbnail}
      <View style={styles.texts}>
        <AppText weight="bold" numberOfLines={1}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        variant="muted"
        label={removeLabel}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
