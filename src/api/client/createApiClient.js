export * from '@calendula/domain/client/createApiClient.js';
