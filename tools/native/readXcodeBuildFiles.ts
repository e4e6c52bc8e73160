import path from 'node:path';
import {project} from 'xcode';
import {z} from 'zod';

/** The parser keeps the quotes of a quoted value. */
const pathSchema = z
  .string()
  .default('')
  .transform(value => value.replaceAll('"', ''));
const idListSchema = z.array(z.object({value: z.string()}).transform(({value}) => value));

/** A section maps ids to objects. The parser adds a string entry for each comment. */
function createSectionSchema<Entry extends object>(entrySchema: z.ZodType<Entry>) {
  return z
    .record(z.string(), z.union([z.string(), entrySchema]))
    .transform(section =>
      Object.entries(section).flatMap(([id, entry]) => (typeof entry === 'string' ? [] : [{...entry, id}])),
    );
}

const buildPhasesSchema = createSectionSchema(z.object({files: idListSchema}));
const objectsSchema = z.object({
  PBXBuildFile: createSectionSchema(z.object({fileRef: z.string()})),
  PBXFileReference: createSectionSchema(z.object({path: pathSchema})),
  PBXGroup: createSectionSchema(z.object({path: pathSchema, children: idListSchema})),
  PBXResourcesBuildPhase: buildPhasesSchema,
  PBXSourcesBuildPhase: buildPhasesSchema,
});

/** Returns the files of the app target's Sources and Resources phases, relative to projectRoot. */
export function readXcodeBuildFiles(projectRoot: string): {sourcePaths: string[]; resourcePaths: string[]} {
  const {hash} = project(path.join(projectRoot, 'ios/Dalo.xcodeproj/project.pbxproj')).parseSync();
  const objects = objectsSchema.parse(hash.project.objects);

  function resolvePath(entry: {id: string; path: string}): string {
    const parentGroup = objects.PBXGroup.find(group => group.children.includes(entry.id));
    return path.join(parentGroup ? resolvePath(parentGroup) : 'ios', entry.path);
  }

  function listPhaseFiles(phases: z.infer<typeof buildPhasesSchema>): string[] {
    const buildFiles = objects.PBXBuildFile.filter(({id}) => phases.some(phase => phase.files.includes(id)));
    return objects.PBXFileReference.filter(({id}) => buildFiles.some(({fileRef}) => fileRef === id)).map(resolvePath);
  }

  return {
    sourcePaths: listPhaseFiles(objects.PBXSourcesBuildPhase),
    resourcePaths: listPhaseFiles(objects.PBXResourcesBuildPhase),
  };
}
