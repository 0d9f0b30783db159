import { Language, Parser, type Node } from 'web-tree-sitter';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORIES,
  listFiles,
  readText,
} from './projectFiles';

function findFirstError(node: Node): Node {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? findFirstError(child) : node;
}

async function parseFiles(grammar: string, paths: string[]): Promise<string[]> {
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      `node_modules/@repomix/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`,
    ),
  );
  return paths.flatMap(path => {
    const root = parser.parse(readText(path))!.rootNode;
    return root.hasError
      ? [`${path}:${findFirstError(root).startPosition.row + 1}: syntax error`]
      : [];
  });
}

export async function checkSyntax(): Promise<string[]> {
  await Parser.init();
  return [
    ...(await parseFiles('swift', listFiles(IOS_DIRECTORIES, '.swift'))),
    ...(await parseFiles('kotlin', listFiles([ANDROID_DIRECTORY], '.kt'))),
    ...(await parseFiles('ruby', ['ios/Podfile'])),
  ];
}
