export * from '@calendula/domain/client/createFormValidator.js';
