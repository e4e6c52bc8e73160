import type {SgNode} from '@ast-grep/napi';
import type {CheckContext} from './CheckContext';
import {parseSource} from './parseSource';
import {IOS_APP_PATH, listFiles} from './projectFiles';

/** The parser recovers from a syntax error with an ERROR node, or by inserting the missing token with no text. */
function findErrorNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(findErrorNodes);
}

export function checkSyntax({projectRoot}: CheckContext): string[] {
  const filePaths = [
    ...listFiles(projectRoot, 'android/app/src', ['.kt']),
    ...listFiles(projectRoot, IOS_APP_PATH, ['.swift']),
  ];

  return filePaths.flatMap(filePath =>
    findErrorNodes(parseSource(projectRoot, filePath)).map(
      node => `${filePath}:${node.range().start.line + 1} has a syntax error`,
    ),
  );
}
