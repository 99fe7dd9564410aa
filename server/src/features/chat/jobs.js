import { MS_PER_HOUR } from '@calendula/domain/moscowTime.js';
import { drainQueue } from '../../platform/jobs.js';
import { purgeNextAttachment } from './attachments.js';

export const chatJobs = [
  {
    name: 'attachmentPurge',
    intervalMs: MS_PER_HOUR,
    run: (context, signal) =>
      drainQueue(signal, () => purgeNextAttachment(context)),
  },
];
