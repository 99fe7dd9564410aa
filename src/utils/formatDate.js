export * from '@calendula/domain/client/formatDate.js';
