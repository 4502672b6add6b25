export * from './QuantityRow';
