import { z } from 'zod';

import { locationSchema } from '../catalog/records';
import { unique } from '../collections';
import { endpoint } from '../endpoint';
import {
  batchOf,
  emptySchema,
  flagSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  pageOf,
  pageQuerySchema,
  textSchema,
} from '../fields';
import { roleSchema } from '../permissions';
import { quantitySchema } from '../quantity';
import { oneTimeCodeSchema, typedCodeSchema } from './oneTimeCode';
import { accessChangeSchema, organizationSchema, userSchema } from './records';

export const emailSchema = textSchema(254)
  .toLowerCase()
  .min(1, 'is required')
  .regex(z.regexes.html5Email, 'must be an email address');

const passwordSchema = z
  .string('is required')
  .max(200, 'can have at most 200 characters');
export const newPasswordSchema = passwordSchema.min(
  8,
  'needs at least 8 characters',
);

export const userFieldsSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  role: roleSchema,
  canApproveDiscrepancies: flagSchema,
  locationIds: batchOf(idSchema).overwrite(unique),
});

const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const accountsApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is ready, and its clock',
    access: 'public',
    response: z.object({
      service: z.literal('dispensary-inventory'),
      time: z.string(),
      demo: z.boolean(),
      /** No organization exists yet. */
      needsSetup: z.boolean(),
    }),
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/sessions',
    summary: 'Sign in',
    access: 'public',
    body: z.object({
      email: emailSchema,
      password: passwordSchema.min(1, 'is required'),
    }),
    response: sessionSchema,
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/sessions/current',
    summary: 'Sign out, revoking this token',
    access: 'member',
    response: emptySchema,
  }),
  getAccount: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The caller, their organization and their active locations',
    access: 'member',
    response: z.object({
      user: userSchema,
      organization: organizationSchema,
      locations: z.array(locationSchema),
    }),
  }),
  updateProfile: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: "Change the caller's name or notification token",
    access: 'member',
    body: z
      .object({
        displayName: nameSchema,
        pushToken: textSchema(500).nullable(),
      })
      .partial(),
    response: userSchema,
  }),
  getOrganization: endpoint({
    method: 'GET',
    path: '/organization',
    summary: "The caller's organization",
    access: 'member',
    response: organizationSchema,
  }),
  updateOrganization: endpoint({
    method: 'PATCH',
    path: '/organization',
    summary: 'Change the organization',
    access: 'admin',
    body: z
      .object({
        name: nameSchema,
        regulatorLicense: textSchema(100),
        autoApproveUnits: quantitySchema,
      })
      .partial(),
    response: organizationSchema,
  }),
  listUsers: endpoint({
    method: 'GET',
    path: '/users',
    summary: 'List users',
    access: 'admin',
    query: listQuerySchema,
    response: pageOf(userSchema),
  }),
  getUser: endpoint({
    method: 'GET',
    path: '/users/:id',
    summary: 'Get a user',
    access: 'admin',
    response: userSchema,
  }),
  createUser: endpoint({
    method: 'POST',
    path: '/users',
    summary: 'Add a user; without a password, invite them with a one-time code',
    access: 'admin',
    body: userFieldsSchema.extend({
      id: idSchema.optional(),
      canApproveDiscrepancies:
        userFieldsSchema.shape.canApproveDiscrepancies.default(false),
      locationIds: userFieldsSchema.shape.locationIds.default([]),
      password: newPasswordSchema.optional(),
    }),
    response: userSchema.extend({ invitation: oneTimeCodeSchema.optional() }),
  }),
  updateUser: endpoint({
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change a user's details or access, or deactivate them",
    access: 'admin',
    body: userFieldsSchema.extend({ active: flagSchema }).partial(),
    response: userSchema,
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/users/:id/reset',
    summary: "End a user's password and sessions, and issue a one-time code",
    access: 'admin',
    response: oneTimeCodeSchema,
  }),
  listAccessChanges: endpoint({
    method: 'GET',
    path: '/access-changes',
    summary: 'Every change of access, newest first',
    access: 'admin',
    query: pageQuerySchema.extend({ userId: idSchema.optional() }),
    response: pageOf(accessChangeSchema),
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: "Change the caller's password, signing their other devices out",
    access: 'member',
    body: z.object({
      currentPassword: passwordSchema.min(1, 'is required'),
      password: newPasswordSchema,
    }),
    response: emptySchema,
  }),
  redeemCode: endpoint({
    method: 'POST',
    path: '/sessions/code',
    summary: 'Choose a password with an invitation or reset code, and sign in',
    access: 'public',
    body: z.object({ code: typedCodeSchema, password: newPasswordSchema }),
    response: sessionSchema,
  }),
  setUp: endpoint({
    method: 'POST',
    path: '/setup',
    summary: 'Create the organization and its admin with the first-run code',
    access: 'public',
    body: z.object({
      code: typedCodeSchema,
      organizationName: nameSchema,
      displayName: nameSchema,
      email: emailSchema,
      password: newPasswordSchema,
    }),
    response: sessionSchema,
  }),
};
