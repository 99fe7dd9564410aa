import { useFormik } from 'formik';
import PanelSection from './PanelSection.js';
import {
  POLLING_OPTIONS,
  useGetConversationsQuery,
  useSendReplyMutation,
} from './panelApi.js';

export default function ChatReply({ user }) {
  const { data, error } = useGetConversationsQuery(undefined, POLLING_OPTIONS);
  const [sendReply, replyResult] = useSendReplyMutation();
  const conversation = data?.items.find(({ userId }) => userId === user.id);

  const form = useFormik({
    initialValues: { text: '' },
    async onSubmit({ text }, { resetForm }) {
      const result = await sendReply({ conversationId: conversation.id, text });
      if (!result.error) {
        resetForm();
      }
    },
  });

  return (
    <PanelSection
      title="Reply as the pharmacist"
      error={error ?? replyResult.error}
    >
      {conversation ? (
        <>
          <p className="panel-message">{conversation.lastMessage.text}</p>
          <form className="panel-row" onSubmit={form.handleSubmit}>
            <input
              type="text"
              aria-label="Reply text"
              autoComplete="off"
              required
              {...form.getFieldProps('text')}
            />
            <button type="submit" disabled={form.isSubmitting}>
              Reply
            </button>
          </form>
        </>
      ) : (
        <p>Write in the app’s chat to reply here.</p>
      )}
    </PanelSection>
  );
}
