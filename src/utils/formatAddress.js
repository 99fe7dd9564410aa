export * from '@calendula/domain/client/formatAddress.js';
