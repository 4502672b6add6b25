export * from './FormModal';
