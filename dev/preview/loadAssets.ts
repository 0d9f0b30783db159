import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

/** Defined by the `sqlite3.js` script of the phone page. */
declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

async function loadDictionaries(): Promise<Map<string, ArrayBuffer>> {
  const fileNames: string[] = await (await fetch('/dictionaries.json')).json();
  const loadFile = async (fileName: string) =>
    [fileName, await (await fetch(`/${fileName}`)).arrayBuffer()] as const;
  return new Map(await Promise.all(fileNames.map(loadFile)));
}

async function loadFonts(): Promise<void> {
  const fonts = [
    new FontFace('Ionicons', 'url(/Ionicons.ttf)'),
    // Inter stands in for the phone's system font, under the name that follows Apple's in react-native-web's font stack.
    new FontFace('Segoe UI', 'url(/inter-latin-wght-normal.woff2)', {
      weight: '100 900',
    }),
  ];
  await Promise.all(
    fonts.map(async font => document.fonts.add(await font.load())),
  );
}

/** Fetches what a phone has on its disk, since the app reads all of it synchronously. */
export async function loadAssets() {
  const [sqlite3, dictionaries] = await Promise.all([
    sqlite3InitModule(),
    loadDictionaries(),
    loadFonts(),
  ]);
  return { sqlite3, dictionaries };
}
