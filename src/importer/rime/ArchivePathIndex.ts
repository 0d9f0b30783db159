import { ImportError } from '../ImportError';
import {
  compareByDepth,
  getFileName,
  getPathPattern,
  isMisreadPath,
  isSameOrMisreadPath,
  normalizePath,
} from './archivePaths';

/** Resolves the file names in a scheme's YAML to the paths of an archive's entries. */
export class ArchivePathIndex {
  /** Shallowest first. */
  readonly paths: readonly string[];
  private readonly pathsByPattern = new Map<string, string[]>();
  /** The path that each inexactly matched entry was resolved for, so that one entry never matches two names. */
  private readonly pathAliases = new Map<string, string>();

  constructor(paths: Iterable<string>) {
    this.paths = [...paths].sort(compareByDepth);
    for (const path of this.paths) {
      const pattern = getPathPattern(path);
      const similarPaths = this.pathsByPattern.get(pattern) ?? [];
      similarPaths.push(path);
      this.pathsByPattern.set(pattern, similarPaths);
    }
  }

  /** Finds `name` in `directory` only. */
  findLocalPath(directory: string, name: string): string | null {
    const path = directory + normalizePath(name);
    const patternPaths = this.pathsByPattern.get(getPathPattern(path)) ?? [];
    if (patternPaths.includes(path)) {
      return path;
    }
    // The phone may read a Chinese entry name in another character set, so that it differs from the name in the YAML.
    const similarPaths = patternPaths.filter(similarPath =>
      isSameOrMisreadPath(similarPath, path),
    );
    const [entryPath] = similarPaths;
    const alias = path.toLowerCase();
    if (
      similarPaths.length !== 1 ||
      (this.pathAliases.get(entryPath) ?? alias) !== alias
    ) {
      return null;
    }
    this.pathAliases.set(entryPath, alias);
    return entryPath;
  }

  /** Finds `name` in `directory`, or else in any other, since an archive may hold several packages side by side. */
  findPath(directory: string, name: string): string | null {
    return (
      this.findLocalPath(directory, name) ??
      this.paths.find(path => path === name || path.endsWith(`/${name}`)) ??
      null
    );
  }

  /** The failure for a required file `name` that `findPath` did not find. */
  createMissingFileError(name: string): ImportError {
    const pattern = getPathPattern(getFileName(name));
    const hasMisreadMatch = this.paths
      .map(getFileName)
      .some(each => isMisreadPath(each) && getPathPattern(each) === pattern);
    return new ImportError(
      hasMisreadMatch ? 'misreadFileName' : 'missingFile',
      name,
    );
  }
}
