import { MS_PER_HOUR } from '@calendula/domain/moscowTime.js';
import { createQueueJob } from '../../platform/jobs.js';
import { deleteNextExpiredAttachment } from './attachmentQueries.js';
import { deleteAttachmentFiles } from './attachments.js';

export const attachmentPurgeJob = createQueueJob({
  name: 'attachmentPurge',
  intervalMs: MS_PER_HOUR,
  claimItem: deleteNextExpiredAttachment,
  processItem: (client, attachment, { config }) =>
    deleteAttachmentFiles(config, attachment),
});
