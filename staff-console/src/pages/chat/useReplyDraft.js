import { messageInputSchema } from '@calendula/domain/schemas/chat.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  useSendReplyMutation,
  useUploadAttachmentMutation,
} from '../../api/chatApi';
import { draftChanged, selectDraft } from '../../redux/chatDraftsSlice';

/** The draft is in the store, so it survives a visit to an order or to another conversation. */
export default function useReplyDraft(conversationId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraft(state, conversationId));
  const [sendReply, { isLoading: isSending }] = useSendReplyMutation();
  const [uploadAttachment, { isLoading: isUploading }] =
    useUploadAttachmentMutation();
  const [errorMessage, setErrorMessage] = useState(null);

  function changeDraft(changes) {
    setErrorMessage(null);
    dispatch(draftChanged(conversationId, changes));
  }

  async function attachImage(file) {
    const { data, error } = await uploadAttachment({ conversationId, file });

    if (error) {
      setErrorMessage(error.message);
    } else {
      changeDraft({ attachment: data.attachment });
    }
  }

  async function sendDraft() {
    const isEmpty = !draft.text.trim() && !draft.product && !draft.attachment;
    if (isEmpty || isSending || isUploading) {
      return;
    }

    const input = messageInputSchema.safeParse({
      ...draft,
      productId: draft.product?.id,
    });
    if (input.error) {
      setErrorMessage(t(`validation.${input.error.issues[0].message}`));
      return;
    }

    const { error } = await sendReply({ conversationId, ...input.data });
    setErrorMessage(error?.message);
  }

  return {
    draft,
    errorMessage,
    isSending,
    isUploading,
    changeDraft,
    attachImage,
    sendDraft,
  };
}
