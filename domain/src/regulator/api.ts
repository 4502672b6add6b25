import { z } from 'zod';

import { discrepancySchema } from '../approvals/records';
import { endpoint, errorBodySchema } from '../endpoint';
import { batchOf, idSchema, listQuerySchema, pageOf } from '../fields';
import {
  connectionTestSchema,
  pushAttemptSchema,
  pushResolutionSchema,
  reasonMappingSchema,
  regulatorSettingsSchema,
} from './records';
import { standInModeSchema } from './standInModes';

const KEY_PATTERN = /^[!-9;-~]{8,200}$/;
const KEY_RULE = 'must be 8 to 200 characters, without spaces or colons';

/** Left out or empty, the stored key stays. */
const replacementKeySchema = z
  .string('must be text')
  .trim()
  .refine(key => !key || KEY_PATTERN.test(key), KEY_RULE)
  .optional();

export const normalizeAddress = (address: string) =>
  address.trim().toLowerCase().replace(/\/$/, '');

export const regulatorConnectionInputSchema = z.object({
  address: z
    .string('is required')
    .overwrite(normalizeAddress)
    .regex(
      /^https?:\/\/[a-z0-9.-]{1,200}(:\d{1,5})?$/,
      'must look like https://api-ca.metrc.com',
    ),
  vendorKey: replacementKeySchema,
  userKey: replacementKeySchema,
});
export type RegulatorConnectionInput = z.infer<
  typeof regulatorConnectionInputSchema
>;

export const ownRegulatorKeyInputSchema = z.object({
  userKey: z.string('is required').trim().regex(KEY_PATTERN, KEY_RULE),
});

export const reasonMappingInputSchema = z.object({
  mapping: reasonMappingSchema,
});

const licenseReasonsSchema = reasonMappingInputSchema.extend({
  available: z.array(z.string()),
  standIn: z.boolean(),
});

const standInStateSchema = z.object({ mode: standInModeSchema });

export const regulatorApi = {
  pushDiscrepancy: endpoint({
    method: 'POST',
    path: '/discrepancies/:id/push',
    summary: 'Queue an approved adjustment for the regulator, or retry it',
    access: 'approver',
    response: discrepancySchema,
  }),
  pushDiscrepancies: endpoint({
    method: 'POST',
    path: '/pushes',
    summary: 'Queue many adjustments of one location, with a result for each',
    access: 'approver',
    body: z.object({ locationId: idSchema, ids: batchOf(idSchema) }),
    response: z.object({
      results: z.array(
        z.object({ id: idSchema, error: errorBodySchema.nullable() }),
      ),
    }),
  }),
  listPushAttempts: endpoint({
    method: 'GET',
    path: '/push-attempts',
    summary: 'List push attempts',
    access: 'member',
    query: listQuerySchema.extend({ discrepancyId: idSchema.optional() }),
    response: pageOf(pushAttemptSchema),
  }),
  getPushAttempt: endpoint({
    method: 'GET',
    path: '/push-attempts/:id',
    summary: 'Get one push attempt',
    access: 'member',
    response: pushAttemptSchema,
  }),
  resolvePush: endpoint({
    method: 'POST',
    path: '/push-attempts/:id/resolve',
    summary: 'Decide what follows a failed, stopped or undetermined attempt',
    access: 'approver',
    body: z.object({ resolution: pushResolutionSchema }),
    response: discrepancySchema,
  }),
  getRegulatorQuantity: endpoint({
    method: 'GET',
    path: '/packages/:id/regulator',
    summary: 'Read a package’s quantity as the regulator has it now',
    access: 'member',
    response: z.object({ quantity: z.number(), standIn: z.boolean() }),
  }),
  getRegulator: endpoint({
    method: 'GET',
    path: '/regulator',
    summary: 'Get the regulator connection, without its keys',
    access: 'member',
    response: regulatorSettingsSchema,
  }),
  connectRegulator: endpoint({
    method: 'PUT',
    path: '/regulator',
    summary: 'Set the regulator’s address and keys',
    access: 'admin',
    body: regulatorConnectionInputSchema,
    response: regulatorSettingsSchema,
  }),
  disconnectRegulator: endpoint({
    method: 'DELETE',
    path: '/regulator',
    summary: 'Remove the regulator connection and every key',
    access: 'admin',
    response: regulatorSettingsSchema,
  }),
  testRegulator: endpoint({
    method: 'POST',
    path: '/regulator/test',
    summary: 'Check the organization’s keys against each location’s licence',
    access: 'admin',
    response: connectionTestSchema,
  }),
  setOwnRegulatorKey: endpoint({
    method: 'PUT',
    path: '/regulator/own-key',
    summary: 'Set the user key for the caller’s own pushes',
    access: 'approver',
    body: ownRegulatorKeyInputSchema,
    response: regulatorSettingsSchema,
  }),
  removeOwnRegulatorKey: endpoint({
    method: 'DELETE',
    path: '/regulator/own-key',
    summary: 'Remove the caller’s own user key',
    access: 'member',
    response: regulatorSettingsSchema,
  }),
  testOwnRegulatorKey: endpoint({
    method: 'POST',
    path: '/regulator/own-key/test',
    summary: 'Check the key that the caller’s pushes use',
    access: 'approver',
    response: connectionTestSchema,
  }),
  getRegulatorReasons: endpoint({
    method: 'GET',
    path: '/locations/:id/regulator-reasons',
    summary: 'Get a licence’s adjustment reasons and how ours map to them',
    access: 'admin',
    response: licenseReasonsSchema,
  }),
  setRegulatorReasons: endpoint({
    method: 'PUT',
    path: '/locations/:id/regulator-reasons',
    summary: 'Map our reasons to a licence’s own',
    access: 'admin',
    body: reasonMappingInputSchema,
    response: licenseReasonsSchema,
  }),
};

/** Served only by the demo, and so not part of `api`. */
export const demoApi = {
  getStandIn: endpoint({
    method: 'GET',
    path: '/demo/regulator',
    summary: 'Get the stand-in’s mode',
    access: 'member',
    response: standInStateSchema,
  }),
  setStandIn: endpoint({
    method: 'PUT',
    path: '/demo/regulator',
    summary: 'Make the stand-in fail on demand, or recover',
    access: 'member',
    body: standInStateSchema,
    response: standInStateSchema,
  }),
  connectStandIn: endpoint({
    method: 'POST',
    path: '/demo/regulator/connect',
    summary: 'Connect this organization to the stand-in again',
    access: 'admin',
    response: regulatorSettingsSchema,
  }),
  getDemoBarcodes: endpoint({
    method: 'GET',
    path: '/demo/barcodes.pdf',
    summary: 'A printable sheet of the demo’s barcodes',
    access: 'public',
    response: 'file',
  }),
};
