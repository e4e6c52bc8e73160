import type {CheckContext} from './CheckContext';
import {generateModuleSpecs, type ModuleSpec} from './generateModuleSpecs';
import {ANDROID_MAIN_PATH, IOS_APP_PATH, listFiles, readText} from './projectFiles';
import {readPackageJson} from './readPackageJson';

function normalizeCode(code: string): string {
  return code.replace(/\/\/[^\n]*|\/\*.*?\*\//gs, '').replace(/\s+/g, ' ');
}

function findMissingCode(projectRoot: string, directory: string, fileName: string, expectedCode: string[]): string[] {
  const [filePath] = listFiles(projectRoot, directory, [fileName]);
  if (filePath === undefined) {
    return [`${fileName} does not exist in ${directory}`];
  }

  const source = normalizeCode(readText(projectRoot, filePath));
  return expectedCode
    .map(normalizeCode)
    .filter(code => !source.includes(code))
    .map(code => `${fileName} lacks "${code}"`);
}

function checkAndroidModule(projectRoot: string, {name, javaMethodNames}: ModuleSpec): string[] {
  const expectedCode = [`: Native${name}Spec(`, ...javaMethodNames.map(methodName => `override fun ${methodName}(`)];

  return [
    ...findMissingCode(projectRoot, ANDROID_MAIN_PATH, `${name}Module.kt`, expectedCode),
    ...findMissingCode(projectRoot, ANDROID_MAIN_PATH, 'DaloPackage.kt', [`Native${name}Spec.NAME to ::${name}Module`]),
  ];
}

function checkIosModule(projectRoot: string, {name, objectiveCSignatures}: ModuleSpec): string[] {
  const className = readPackageJson(projectRoot).codegenConfig.ios.modulesProvider[name];
  if (className === undefined) {
    return [`${name} is not in codegenConfig.ios.modulesProvider of package.json`];
  }

  const expectedCode = [`@implementation ${className}`, `Native${name}SpecJSI`, ...objectiveCSignatures];
  return findMissingCode(projectRoot, IOS_APP_PATH, `${className}.mm`, expectedCode);
}

/** Each TurboModule is registered on both platforms and implements every method that codegen declares. */
export function checkTurboModules(context: CheckContext): string[] {
  const {projectRoot} = context;
  const specs = generateModuleSpecs(context);

  return [
    ...findMissingCode(projectRoot, ANDROID_MAIN_PATH, 'MainApplication.kt', ['add(DaloPackage())']),
    ...specs.flatMap(spec => checkAndroidModule(projectRoot, spec)),
    ...specs.flatMap(spec => checkIosModule(projectRoot, spec)),
  ];
}
