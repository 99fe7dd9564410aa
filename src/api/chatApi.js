import { baseApi } from './baseApi';
import { IMAGE_TIMEOUT_MS, createHistoryRequest } from './chatRequests';

const IMAGE_CACHE_SECONDS = 300;

function readAsDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const chatApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOlderMessages: build.query({
      query: beforeSequence => createHistoryRequest({ cursor: beforeSequence }),
      extraOptions: { storage: 'none' },
    }),

    // An Image with its own request could not refresh the token, and would leave
    // a prescription in the system's disk cache after sign-out.
    getAttachment: build.query({
      query: ({ attachment, size }) => ({
        url: attachment,
        params: { size },
        timeoutMs: IMAGE_TIMEOUT_MS,
        responseType: 'blob',
      }),
      transformResponse: readAsDataUri,
      keepUnusedDataFor: IMAGE_CACHE_SECONDS,
      extraOptions: { storage: 'none' },
    }),
  }),
});
