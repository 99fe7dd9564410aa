export * from '@calendula/domain/client/sendHttpRequest.js';
