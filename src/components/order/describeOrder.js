export * from '@calendula/domain/client/describeOrder.js';
