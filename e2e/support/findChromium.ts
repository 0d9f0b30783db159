import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const paths = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? paths.find(path => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(
      `findChromium: none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
