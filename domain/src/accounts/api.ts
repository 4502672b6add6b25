import { z } from 'zod';

import { locationSchema } from '../catalog/records';
import { endpoint } from '../endpoint';
import {
  batchOf,
  emptySchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  pageOf,
  textSchema,
} from '../fields';
import { roleSchema } from '../permissions';
import { quantitySchema } from '../quantity';
import { organizationSchema, userSchema } from './records';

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
    response: z.object({ token: z.string(), user: userSchema }),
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
    summary: 'Add a user',
    access: 'admin',
    body: z.object({
      id: idSchema.optional(),
      displayName: nameSchema,
      email: emailSchema,
      role: roleSchema,
      canApproveDiscrepancies: z.boolean().default(false),
      locationIds: batchOf(idSchema).default([]),
      password: newPasswordSchema.optional(),
    }),
    response: userSchema,
  }),
};
