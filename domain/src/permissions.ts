import { z } from 'zod';

export const roleSchema = z.enum(
  ['associate', 'manager', 'admin'],
  'must be associate, manager or admin',
);
export type Role = z.infer<typeof roleSchema>;

/** Who may call an endpoint. "feed" takes a manager's token or a feed key. */
export type Access =
  'public' | 'member' | 'manager' | 'feed' | 'approver' | 'admin';

export interface Permissions {
  role: Role;
  canApproveDiscrepancies: boolean;
}

export function hasAccess(user: Permissions, access: Access) {
  switch (access) {
    case 'public':
    case 'member':
      return true;
    case 'manager':
    case 'feed':
      return user.role !== 'associate';
    case 'approver':
      return user.canApproveDiscrepancies;
    case 'admin':
      return user.role === 'admin';
  }
}
