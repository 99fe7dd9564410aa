export * from '@calendula/domain/client/apiErrors.js';
