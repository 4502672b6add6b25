export { addCounts } from './addCounts';
export { auditRecords, countRecords, readEntries } from './auditRecords';
export { completeDecidedAudits } from './completion';
export { createAudit } from './createAudit';
export { readAuditLines } from './readAuditLines';
export { abandonAudit, submitAudit } from './submitAudit';
