import * as z from 'zod/mini';
import { profileFieldsSchema } from '@/domain/family/profile';

export const formSchema = z.extend(profileFieldsSchema, {
  /** The whole family's setting. The form offers it only where it is given. */
  pinToSwitch: z.optional(z.boolean()),
});

export type FormValues = z.infer<typeof formSchema>;
