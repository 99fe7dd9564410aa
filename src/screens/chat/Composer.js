import {
  MAX_MESSAGE_LENGTH,
  messageProductSchema,
} from '@calendula/domain/schemas/chat.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import FieldMessage from '../../components/form/FieldMessage';
import IconButton from '../../components/view/IconButton';
import StickyFooter from '../../components/view/StickyFooter';
import {
  selectCanSubmitDraft,
  selectDraft,
  selectIsDraftTooLong,
} from '../../redux/slices/chatSelectors';
import { draftChanged } from '../../redux/slices/chatSlice';
import { submitDraft } from '../../redux/thunks/chatThunks';
import { spacing } from '../../styles/layout';
import AttachPhotoButton from './AttachPhotoButton';
import DraftAttachments from './DraftAttachments';
import MessageInput from './MessageInput';

/** The draft is in the store, so it is kept after an unmount and a restart. */
export default function Composer({ initialProduct }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const canSubmit = useSelector(selectCanSubmitDraft);
  const isTooLong = useSelector(selectIsDraftTooLong);

  useEffect(() => {
    if (initialProduct) {
      dispatch(
        draftChanged({ product: messageProductSchema.parse(initialProduct) }),
      );
    }
  }, [dispatch, initialProduct]);

  return (
    <StickyFooter>
      <DraftAttachments
        draft={draft}
        onChange={changes => dispatch(draftChanged(changes))}
      />
      <View style={styles.controls}>
        <AttachPhotoButton
          onPick={image => dispatch(draftChanged({ image }))}
        />
        <MessageInput
          value={draft.text}
          onChangeText={text => dispatch(draftChanged({ text }))}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.composer.send')}
          disabled={!canSubmit}
          onPress={() => dispatch(submitDraft())}
        />
      </View>
      {isTooLong && (
        <FieldMessage
          error={t('chat.composer.tooLong', { maxLength: MAX_MESSAGE_LENGTH })}
        />
      )}
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
