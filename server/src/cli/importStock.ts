import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import {
  type ColumnMapping,
  FILE_TOO_LARGE,
  type Location,
  MAPPING_NEEDED,
  type MappingQuestion,
  MAX_FILE_BYTES,
  type Moved,
  parseTimeOfDay,
  type SourceHas,
  timeSchema,
  wallClockIn,
} from '@dispensary/domain';

import { findUserByEmail } from '../accounts/users';
import { type Actor, requireAccess } from '../auth/actor';
import { actorOf } from '../auth/sessions';
import { anyOf } from '../db/bulk';
import { locations } from '../db/schema';
import { ApiError } from '../http/errors';
import { applyImport } from '../imports/applyImport';
import { reviseImport, uploadImport } from '../imports/previewImport';
import type { Services } from '../services';
import { transact } from '../work';
import { describeImport } from './describeImport';

export interface ImportRequest {
  file: string;
  as: string;
  location?: string;
  exportedAt?: string;
  sourceHas?: SourceHas;
  moved?: Moved;
  mapping?: ColumnMapping;
  apply?: boolean;
  leaveOutProblems?: boolean;
  keepBook?: boolean;
}

async function findImporter({ database }: Services, email: string) {
  const user = await findUserByEmail(database.db, email);
  if (!user.active) throw new Error(`${email} is deactivated.`);
  const actor = actorOf(user);
  requireAccess(actor, 'manager');
  return actor;
}

async function findLocation(
  { database }: Services,
  actor: Actor,
  name: string | undefined,
) {
  const own = await database.db
    .select()
    .from(locations)
    .where(anyOf(locations.id, actor.locationIds));
  const [match, another] = own.filter(
    location => !name || location.name.toLowerCase() === name.toLowerCase(),
  );
  if (match && !another) return match;
  throw new Error(
    `Give --location one of: ${own.map(location => location.name).join(', ') || '(this user has none)'}`,
  );
}

function parseExportTime(
  text: string,
  { timeZone }: Pick<Location, 'timeZone'>,
) {
  const exact = timeSchema.safeParse(text).data;
  if (exact) return exact;
  const date = text.slice(0, 10);
  const timeOfDay = parseTimeOfDay(text.slice(11));
  if (
    timeOfDay === undefined ||
    !timeSchema.safeParse(`${date}T00:00:00Z`).success
  )
    throw new Error('--exported-at must be a time such as "2027-01-31 09:00".');
  return wallClockIn(timeZone)(date, timeOfDay);
}

const ADVICE: Record<string, string> = {
  rows_unusable: 'To agree, add --leave-out-problems.',
  answer_needed: 'Use --source-has.',
  import_overlap: 'Use --moved.',
};

function mappingAdvice({ ask, headers, mapping }: MappingQuestion) {
  if (ask) return 'Use --decimal-mark.';
  const guesses = Object.entries(mapping.columns)
    .filter(([, header]) => header)
    .map(pair => pair.join('='));
  return [
    'Give --column field=Header for tag, product, quantity and any other field.',
    `Headers: ${headers.join(', ')}`,
    `Likely: ${guesses.join(', ')}`,
  ].join('\n');
}

/** Names the option that answers a refusal which the app answers with a control. */
function withAdvice(error: unknown) {
  if (!(error instanceof ApiError)) return error;
  const { code, details } = error.body;
  const advice =
    code === MAPPING_NEEDED
      ? mappingAdvice(details as MappingQuestion)
      : ADVICE[code];
  return advice ? new Error(`${error.message}\n${advice}`) : error;
}

export async function importStock(services: Services, request: ImportRequest) {
  const actor = await findImporter(services, request.as);
  const location = await findLocation(services, actor, request.location);
  const choices = {
    exportedAt:
      request.exportedAt && parseExportTime(request.exportedAt, location),
    sourceHas: request.sourceHas,
    moved: request.moved,
  };
  const { size, mtime } = await stat(request.file);
  if (size > MAX_FILE_BYTES) throw new Error(FILE_TOO_LARGE);

  try {
    let result = await uploadImport(
      services,
      actor,
      {
        locationId: location.id,
        filename: basename(request.file),
        savedAt: mtime.toISOString(),
        mapping: request.mapping,
      },
      await readFile(request.file),
    );
    const { id } = result;
    if (request.apply) {
      result = await transact(services, actor, work =>
        applyImport(work, id, {
          ...choices,
          leaveOutProblems: request.leaveOutProblems,
          acceptChanges: request.keepBook ? false : undefined,
        }),
      );
    } else if (Object.values(choices).some(Boolean)) {
      result = await transact(services, actor, work =>
        reviseImport(work, id, choices),
      );
    }
    return describeImport(result, location);
  } catch (error) {
    throw withAdvice(error);
  }
}
