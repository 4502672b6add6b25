import { formatCount } from '../wording';
import type { Audit } from './records';

export const AUDIT_STATUS_LABELS: Record<Audit['status'], string> = {
  open: 'Open',
  submitted: 'Submitted',
  completed: 'Completed',
  abandoned: 'Abandoned',
};

const KIND_LABELS: Partial<Record<Audit['kind'], string>> = {
  location: 'Whole location',
  recount: 'Recount',
  cycle: 'Cycle count',
  followUp: 'Late counts',
};

/** An audit's scope as its name: "Vault", "Edibles in Vault", "Cycle count". */
export const auditTitle = (
  audit: Pick<Audit, 'kind' | 'category'>,
  roomName: string | null | undefined,
) =>
  [KIND_LABELS[audit.kind] ?? audit.category, roomName]
    .filter(Boolean)
    .join(' in ') || 'Audit';

/** "199 of 200". */
export const formatProgress = (counted: number, total: number) =>
  `${formatCount(counted)} of ${formatCount(total)}`;

/** C3: submitted with packages skipped. */
export const isPartialAudit = (audit: Audit) =>
  audit.status !== 'abandoned' && audit.countedPackages !== audit.totalPackages;
