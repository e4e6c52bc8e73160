import {z} from 'zod';
import {readText} from './projectFiles';

const packageJsonSchema = z.object({
  dependencies: z.record(z.string(), z.string()),
  codegenConfig: z.object({
    name: z.string(),
    android: z.object({javaPackageName: z.string()}),
    ios: z.object({modulesProvider: z.record(z.string(), z.string())}),
  }),
});

export function readPackageJson(projectRoot: string): z.infer<typeof packageJsonSchema> {
  return packageJsonSchema.parse(JSON.parse(readText(projectRoot, 'package.json')));
}
