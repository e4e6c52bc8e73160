import path from 'node:path';
import type {CheckContext} from './CheckContext';
import {findCaptures, readText} from './projectFiles';
import {readPackageJson} from './readPackageJson';
import {runCommand} from './runCommand';

const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
/** Unlike Gradle's task, the script ignores javaPackageName. */
const JAVA_OUTPUT_PATH = 'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const OBJECTIVE_C_OUTPUT_PATH = 'build/generated/ios/ReactCodegen';

export interface ModuleSpec {
  name: string;
  javaMethodNames: string[];
  objectiveCSignatures: string[];
}

/** Runs React Native's codegen and returns what it requires of each of the app's TurboModules. */
export function generateModuleSpecs({projectRoot, outputDirectory}: CheckContext): ModuleSpec[] {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  const args = [CODEGEN_SCRIPT_PATH, '-p', projectRoot, '-t', 'all', '-o', codegenDirectory];
  runCommand(process.execPath, args, {cwd: projectRoot});

  const libraryName = readPackageJson(projectRoot).codegenConfig.name;
  const header = readText(codegenDirectory, OBJECTIVE_C_OUTPUT_PATH, libraryName, `${libraryName}.h`);

  return [...header.matchAll(/@protocol Native(\w+)Spec (.*?)@end/gs)].map(([, name = '', protocolBody = '']) => {
    const javaSource = readText(codegenDirectory, JAVA_OUTPUT_PATH, `Native${name}Spec.java`);
    return {
      name,
      javaMethodNames: findCaptures(javaSource, /public abstract .* (\w+)\(/g),
      objectiveCSignatures: findCaptures(protocolBody, /^(- [^;]+);/gm),
    };
  });
}
