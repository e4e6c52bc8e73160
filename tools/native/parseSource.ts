import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {readText} from './projectFiles';

registerDynamicLanguage({kotlin, swift});

/** Returns the syntax tree of a .kt or .swift file. */
export function parseSource(projectRoot: string, filePath: string): SgNode {
  return parse(filePath.endsWith('.kt') ? 'kotlin' : 'swift', readText(projectRoot, filePath)).root();
}
