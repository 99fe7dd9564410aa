import { uploadReadSequence } from '../../api/chatRequests';
import {
  selectCanSubmitDraft,
  selectSentMessages,
} from '../slices/chatSelectors';
import { draftSubmitted, readSequenceAdvanced } from '../slices/chatSlice';

export function submitDraft() {
  return (dispatch, getState, { clock }) => {
    // A second tap may arrive before the button is disabled.
    if (selectCanSubmitDraft(getState())) {
      dispatch(draftSubmitted(clock.getNow()));
    }
  };
}

/** If the request fails, the next sync repeats it. */
export function markThreadRead() {
  return (dispatch, getState, extra) => {
    const { sequence } = selectSentMessages(getState()).at(-1);
    dispatch(readSequenceAdvanced(sequence));

    return uploadReadSequence(extra, sequence);
  };
}
