export * from './useAuditCount';
export * from './useStartAudit';
export { useStockIndex } from './useStockIndex';
