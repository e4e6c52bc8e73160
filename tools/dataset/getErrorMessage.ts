import {z} from 'zod';

/** Errors from Node's core modules fail an instanceof check inside a VM context such as Jest's. */
const errorSchema = z.object({message: z.string()});

export function getErrorMessage(error: unknown): string {
  return errorSchema.safeParse(error).data?.message ?? String(error);
}
