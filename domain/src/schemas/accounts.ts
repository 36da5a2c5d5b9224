import { z } from 'zod';
import {
  createSixDigitSchema,
  emailSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitives';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const emailInputSchema = z.object({ email: emailSchema });
export const signInInputSchema = z.object({
  email: emailSchema,
  code: createSixDigitSchema('code'),
});
export const accountInputSchema = z.object({ displayName: nameSchema });

export const authSessionSchema = z.object({ token: z.string(), user: userSchema });
export type AuthSession = z.infer<typeof authSessionSchema>;
