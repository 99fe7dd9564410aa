export * from '@calendula/domain/client/pagination.js';
