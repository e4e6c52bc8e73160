import {z} from 'zod';

export const manifestSchema = z.object({
  version: z.string().min(1),
  generatedAt: z.iso.datetime({offset: true}),
  /** Absolute URL of the dataset file. React Native's URL class cannot resolve a relative one. */
  url: z.string().regex(/^https?:\/\/\S+$/),
  /** Lowercase hexadecimal SHA-256 of the uncompressed dataset file. */
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export type DatasetManifest = z.infer<typeof manifestSchema>;
