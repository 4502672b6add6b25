import {
  bigint,
  boolean,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Role } from '@dispensary/domain';

import { id, orgId, quantity, time } from './columns';

export const organizations = pgTable('organizations', {
  id: id(),
  name: text().notNull(),
  regulatorLicense: text().notNull().default(''),
  autoApproveUnits: quantity().notNull().default(0),
  createdAt: time().notNull(),
});

export const users = pgTable(
  'users',
  {
    id: id(),
    orgId: orgId().references(() => organizations.id),
    displayName: text().notNull(),
    email: text().notNull().unique('users_email'),
    passwordHash: text(),
    codeHash: text().unique('users_code'),
    codeExpiresAt: time(),
    role: text().$type<Role>().notNull(),
    canApproveDiscrepancies: boolean().notNull().default(false),
    locationIds: uuid().array().notNull().default([]),
    pushToken: text(),
    active: boolean().notNull().default(true),
  },
  table => [index('users_org').on(table.orgId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    orgId: orgId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token'),
    expiresAt: time().notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

export const accessChanges = pgTable(
  'access_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    orgId: orgId(),
    userId: uuid().notNull(),
    userName: text().notNull(),
    actorId: text().notNull(),
    actorName: text().notNull(),
    changes: text().array().notNull(),
    at: time().notNull(),
  },
  table => [index('access_changes_user').on(table.userId)],
);

/** First-run codes: one for each server process started before set-up. */
export const setupCodes = pgTable('setup_codes', {
  codeHash: text().primaryKey(),
  expiresAt: time().notNull(),
});
