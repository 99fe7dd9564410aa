export * from '@calendula/domain/client/formatOpeningHours.js';
