import { endpoint } from '../endpoint';
import { pageOf, pageQuerySchema } from '../fields';
import { ledgerEntrySchema } from './records';

export const ledgerApi = {
  getPackageHistory: endpoint({
    method: 'GET',
    path: '/packages/:id/history',
    summary: "A package's ledger entries, newest first",
    access: 'member',
    query: pageQuerySchema,
    response: pageOf(ledgerEntrySchema),
  }),
};
