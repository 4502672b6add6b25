import dayjs from 'dayjs';

import { countOf } from '@dispensary/domain';

import { resetPassword } from '../accounts/manageUsers';
import { findUserByEmail } from '../accounts/users';
import { systemActor } from '../auth/actor';
import { writeBackup } from '../backup/writeBackup';
import { verifyLedger } from '../ledger/verifyLedger';
import type { Services } from '../services';
import { transact } from '../work';
import { type ImportRequest, importStock } from './importStock';

/** Work on the database that can be handed to a running server. */
export type Task =
  | { name: 'backup'; file: string }
  | { name: 'verify' }
  | ({ name: 'import' } & ImportRequest)
  | { name: 'reset-password'; email: string };

async function verify({ database }: Services) {
  const { checked, faults } = await verifyLedger(database.db);
  const summary = `Checked ${countOf(checked, 'package')} against the ledger`;
  if (faults.length === 0) return `${summary}: every balance agrees.`;
  const lines = faults.map(({ tag, problem }) => `  ${tag} ${problem}`);
  throw new Error(
    [`${summary} and found ${countOf(faults.length, 'fault')}:`, ...lines].join(
      '\n',
    ),
  );
}

export const describeCode = ({
  code,
  expiresAt,
}: {
  code: string;
  expiresAt: string;
}) =>
  `the code ${code} (works once, until ${dayjs(expiresAt).format('MMM D, HH:mm')})`;

/** Resolves to what the operator should read. */
export async function performTask(
  services: Services,
  task: Task,
): Promise<string> {
  switch (task.name) {
    case 'backup':
      await writeBackup(services.database.pool, task.file);
      return `Wrote ${task.file}`;
    case 'import':
      return importStock(services, task);
    case 'verify':
      return verify(services);
    case 'reset-password': {
      const { id, orgId } = await findUserByEmail(
        services.database.db,
        task.email,
      );
      const reset = await transact(services, systemActor(orgId), work =>
        resetPassword(work, id),
      );
      return `To choose a new password, ${task.email} opens /code on the server and enters ${describeCode(reset)}.`;
    }
  }
}
