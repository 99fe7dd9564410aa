export * from '@calendula/domain/client/calculateBackoffDelay.js';
