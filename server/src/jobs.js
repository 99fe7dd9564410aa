import { credentialPurgeJob } from './features/auth/jobs.js';
import { attachmentPurgeJob } from './features/chat/jobs.js';
import { loyaltyJobs } from './features/loyalty/jobs.js';
import { orderExpiryJob } from './features/orders/jobs.js';
import { mailDeliveryJob } from './platform/mailOutbox.js';
import { rateLimitPurgeJob } from './platform/rateLimiter.js';

export const backgroundJobs = [
  orderExpiryJob,
  ...loyaltyJobs,
  attachmentPurgeJob,
  credentialPurgeJob,
  rateLimitPurgeJob,
  mailDeliveryJob,
];
