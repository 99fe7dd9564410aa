import { skipToken } from '@reduxjs/toolkit/query/react';
import { chatApi } from '../../api/chatApi';
import useServices from '../../hooks/useServices';

const { getAttachment } = chatApi.endpoints;

/** Returns the URI of an unsent `image`, or downloads `attachment` in `size` (`preview` or `full`). */
export default function usePhoto({ image, attachment }, size) {
  const { imagePicker } = useServices();
  const queryArg = image ? skipToken : { attachment, size };

  // An attachment never changes, so only a failed download is repeated.
  const { isError } = getAttachment.useQueryState(queryArg);
  const { currentData, error, refetch } = getAttachment.useQuery(queryArg, {
    refetchOnMountOrArgChange: false,
    refetchOnReconnect: isError,
  });

  return {
    uri: image ? imagePicker.getImageUri(image) : currentData,
    error: isError ? error : null,
    refetch,
  };
}
