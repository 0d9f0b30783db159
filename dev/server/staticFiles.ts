import { readdirSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { join } from 'node:path';
import serveStatic from 'serve-static';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

const STATIC_DIRECTORIES = [
  'dev/preview/public',
  'dict',
  'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm',
  'node_modules/@react-native-vector-icons/ionicons/fonts',
  'node_modules/@fontsource-variable/inter/files',
];

/** Serves the pages, the dictionaries with their index, SQLite and the fonts at the root path. */
export function createStaticMiddleware(projectRoot: string): Middleware[] {
  const serveDictionaryIndex: Middleware = (request, response, next) => {
    if (request.url !== '/dictionaries.json') {
      next();
      return;
    }
    const fileNames = readdirSync(join(projectRoot, 'dict')).filter(name =>
      name.endsWith('.lexicon'),
    );
    response
      .setHeader('Content-Type', 'application/json')
      .end(JSON.stringify(fileNames));
  };
  return [
    serveDictionaryIndex,
    ...STATIC_DIRECTORIES.map(directory =>
      serveStatic(join(projectRoot, directory)),
    ),
  ];
}
