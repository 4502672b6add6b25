export * from './Inset';
