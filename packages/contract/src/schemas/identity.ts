import { z } from 'zod';
import { permissionSchema } from '../permissions';
import { amountCentsSchema, createTextSchema, idSchema, nameSchema } from './common';

export const MAX_COMMISSION_RATE = 0.2;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
const MAX_TICKET_FOOTER_LENGTH = 200;

export const companyCodeSchema = createTextSchema(1, 32).toUpperCase();
export const usernameSchema = createTextSchema(1, 60).toLowerCase();
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

const emailSchema = z.string().trim().max(254).check(z.email());

export const companySchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  currency: z.string(),
  timezone: z.string(),
  ticketFooter: z.string(),
});
export type Company = z.infer<typeof companySchema>;

export const companyChangesSchema = z
  .object({ name: createTextSchema(1, 60), ticketFooter: createTextSchema(0, MAX_TICKET_FOOTER_LENGTH) })
  .partial();
export type CompanyChanges = z.infer<typeof companyChangesSchema>;

export const roleInputSchema = z.object({
  name: createTextSchema(1, 60),
  permissions: z.array(permissionSchema).overwrite((permissions) => [...new Set(permissions)]),
});
export type RoleInput = z.infer<typeof roleInputSchema>;

export const roleSchema = z.object({
  id: z.string(),
  name: z.string(),
  permissions: z.array(permissionSchema),
  isBuiltIn: z.boolean(),
  userCount: z.int(),
});
export type Role = z.infer<typeof roleSchema>;

export const counterInputSchema = z.object({ name: createTextSchema(1, 60), stopId: idSchema });
export type CounterInput = z.infer<typeof counterInputSchema>;

export const counterSchema = z.object({
  id: z.string(),
  name: z.string(),
  stopId: z.string(),
  stopName: z.string(),
});
export type Counter = z.infer<typeof counterSchema>;

export const userInputSchema = z.object({
  username: usernameSchema,
  displayName: nameSchema,
  password: newPasswordSchema,
  roleId: idSchema,
  counterId: idSchema.nullish(),
  refundLimitCents: amountCentsSchema,
  commissionRate: z.number().min(0).max(MAX_COMMISSION_RATE).multipleOf(0.0001),
  isActive: z.boolean().optional(),
  email: emailSchema.nullish(),
});
export type UserInput = z.infer<typeof userInputSchema>;

export const userSchema = z.object({
  id: z.string(),
  username: z.string(),
  displayName: z.string(),
  roleId: z.string(),
  roleName: z.string(),
  permissions: z.array(permissionSchema),
  counterId: z.string().nullable(),
  refundLimitCents: z.int(),
  commissionRate: z.number(),
  isActive: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** A user as the user management endpoints return it. */
export const userDetailSchema = userSchema.extend({
  email: z.string().nullable(),
  counterName: z.string().nullable(),
});
export type UserDetail = z.infer<typeof userDetailSchema>;

/** What a picker shows of a user. */
export const staffMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  counterId: z.string().nullable(),
  counterName: z.string().nullable(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;
