import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

/** Defined by the `sqlite3.js` script of the phone page. */
declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

async function loadDictionaries(): Promise<Map<string, ArrayBuffer>> {
  const fileNames: string[] = await (await fetch('/dictionaries.json')).json();
  const loadFile = async (fileName: string) =>
    [fileName, await (await fetch(`/${fileName}`)).arrayBuffer()] as const;
  return new Map(await Promise.all(fileNames.map(loadFile)));
}

async function loadIconFont(): Promise<void> {
  document.fonts.add(
    await new FontFace('Ionicons', 'url(/Ionicons.ttf)').load(),
  );
}

/** Fetches what a phone has on its disk, since the app reads all of it synchronously. */
export async function loadAssets() {
  const [sqlite3, dictionaries] = await Promise.all([
    sqlite3InitModule(),
    loadDictionaries(),
    loadIconFont(),
  ]);
  return { sqlite3, dictionaries };
}
