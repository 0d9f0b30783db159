/* eslint-disable no-bitwise -- SQLite passes its open options as bit flags. */
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { MemoryFile } from './MemoryFile';
import {
  DiskFullError,
  type MemoryFileSystem,
  type WritePolicy,
} from './MemoryFileSystem';

export const MEMORY_VFS_NAME = 'memoryFileSystem';

const MAX_PATH_LENGTH = 1024;
const SECTOR_SIZE = 4096;
const UNIX_EPOCH_JULIAN_DAY = 2440587.5;
const MS_PER_DAY = 86_400_000;

/** One process's view of a disk. */
export interface Mount {
  fileSystem: MemoryFileSystem;
  canWrite: WritePolicy;
}

interface FileHandle {
  mount: Mount;
  path: string;
  file: MemoryFile;
  lockLevel: number;
}

/**
 * A SQLite virtual file system (https://sqlite.org/vfs.html) over `MemoryFileSystem`, with rollback journals and
 * file locks. SQLite sees the path `/a/b` of mount 7 as `7/a/b`.
 */
export class MemoryVfs {
  private readonly mounts = new Map<number, Mount>();
  private readonly handles = new Map<number, FileHandle>();
  private nextMountId = 0;

  constructor(private readonly sqlite3: Sqlite3Static) {
    const { capi } = sqlite3;
    const ioStruct = Object.assign(new capi.sqlite3_io_methods(), {
      $iVersion: 1,
    });
    const vfsStruct = Object.assign(new capi.sqlite3_vfs(), {
      $iVersion: 1,
      $szOsFile: new capi.sqlite3_file().structInfo.sizeof,
      $mxPathname: MAX_PATH_LENGTH,
    });
    sqlite3.vfs.installVfs({
      io: {
        struct: ioStruct,
        methods: this.adoptCallbacks(this.createIoMethods()),
      },
      vfs: {
        struct: vfsStruct,
        name: MEMORY_VFS_NAME,
        methods: this.adoptCallbacks(this.createVfsMethods(ioStruct.pointer!)),
      },
    });
  }

  addMount(mount: Mount): number {
    this.mounts.set(this.nextMountId, mount);
    return this.nextMountId++;
  }

  removeMount(mountId: number): void {
    this.mounts.delete(mountId);
  }

  /** sqlite-wasm tests `instanceof Function`, which fails for a function from the realm of a Jest test. */
  private adoptCallbacks<Methods extends object>(methods: Methods): Methods {
    const prototype = Object.getPrototypeOf(this.sqlite3.vfs.installVfs);
    Object.values(methods).forEach(method =>
      Object.setPrototypeOf(method, prototype),
    );
    return methods;
  }

  private resolveName(namePointer: number): { mount: Mount; path: string } {
    const name = this.sqlite3.wasm.cstrToJs(namePointer)!;
    return {
      mount: this.mounts.get(parseInt(name, 10))!,
      path: name.slice(name.indexOf('/')),
    };
  }

  /** Runs `write` and converts its outcome to a SQLite result code. */
  private runWrite(mount: Mount, path: string, write: () => void): number {
    const { capi } = this.sqlite3;
    if (!mount.canWrite(path)) {
      return capi.SQLITE_READONLY;
    }
    try {
      write();
      return capi.SQLITE_OK;
    } catch (error) {
      return error instanceof DiskFullError
        ? capi.SQLITE_FULL
        : capi.SQLITE_IOERR;
    }
  }

  /** The strongest lock that another connection holds on the same file. */
  private getForeignLockLevel(handle: FileHandle): number {
    let lockLevel = 0;
    for (const other of this.handles.values()) {
      if (other !== handle && other.file === handle.file) {
        lockLevel = Math.max(lockLevel, other.lockLevel);
      }
    }
    return lockLevel;
  }

  private createIoMethods() {
    const { capi, wasm } = this.sqlite3;
    const getHandle = (pointer: number) => this.handles.get(pointer)!;
    const conflictingLockLevels: Record<number, number> = {
      [capi.SQLITE_LOCK_SHARED]: capi.SQLITE_LOCK_PENDING,
      [capi.SQLITE_LOCK_RESERVED]: capi.SQLITE_LOCK_RESERVED,
      [capi.SQLITE_LOCK_EXCLUSIVE]: capi.SQLITE_LOCK_SHARED,
    };
    return {
      xClose: (pointer: number) => {
        this.handles.delete(pointer);
        return capi.SQLITE_OK;
      },
      xRead: (
        pointer: number,
        target: number,
        length: number,
        offset: number,
      ) => {
        const bytes = getHandle(pointer).file.getView(Number(offset), length);
        wasm.heap8u().set(bytes, target);
        wasm.heap8u().fill(0, target + bytes.length, target + length);
        return bytes.length < length
          ? capi.SQLITE_IOERR_SHORT_READ
          : capi.SQLITE_OK;
      },
      xWrite: (
        pointer: number,
        source: number,
        length: number,
        offset: number,
      ) => {
        const { mount, path, file } = getHandle(pointer);
        const bytes = wasm.heap8u().subarray(source, source + length);
        return this.runWrite(mount, path, () =>
          mount.fileSystem.writeRange(file, Number(offset), bytes),
        );
      },
      xTruncate: (pointer: number, size: number) => {
        const { mount, path, file } = getHandle(pointer);
        return this.runWrite(mount, path, () =>
          mount.fileSystem.truncateFile(file, Number(size)),
        );
      },
      xFileSize: (pointer: number, result: number) => {
        wasm.poke64(result, BigInt(getHandle(pointer).file.size));
        return capi.SQLITE_OK;
      },
      xLock: (pointer: number, lockLevel: number) => {
        const handle = getHandle(pointer);
        if (
          this.getForeignLockLevel(handle) >= conflictingLockLevels[lockLevel]
        ) {
          return capi.SQLITE_BUSY;
        }
        handle.lockLevel = lockLevel;
        return capi.SQLITE_OK;
      },
      xUnlock: (pointer: number, lockLevel: number) => {
        getHandle(pointer).lockLevel = lockLevel;
        return capi.SQLITE_OK;
      },
      xCheckReservedLock: (pointer: number, result: number) => {
        const lockLevel = this.getForeignLockLevel(getHandle(pointer));
        wasm.poke32(result, Number(lockLevel >= capi.SQLITE_LOCK_RESERVED));
        return capi.SQLITE_OK;
      },
      xSync: () => capi.SQLITE_OK,
      xFileControl: () => capi.SQLITE_NOTFOUND,
      xSectorSize: () => SECTOR_SIZE,
      xDeviceCharacteristics: () => 0,
    };
  }

  private createVfsMethods(ioMethodsPointer: number) {
    const { capi, wasm } = this.sqlite3;
    return {
      xOpen: (
        _vfs: number,
        name: number,
        pointer: number,
        flags: number,
        resultFlags: number,
      ) => {
        const { mount, path } = this.resolveName(name);
        const { fileSystem } = mount;
        if (flags & capi.SQLITE_OPEN_CREATE && !fileSystem.findFile(path)) {
          this.runWrite(mount, path, () => fileSystem.createFile(path));
        }
        const file = fileSystem.findFile(path);
        if (file === undefined) {
          return capi.SQLITE_CANTOPEN;
        }
        this.handles.set(pointer, { mount, path, file, lockLevel: 0 });
        const fileStruct = new capi.sqlite3_file(pointer);
        fileStruct.$pMethods = ioMethodsPointer;
        fileStruct.dispose();
        if (resultFlags !== 0) {
          // SQLite's Unix VFS also falls back to a read-only open.
          const grantedFlags = mount.canWrite(path)
            ? flags
            : capi.SQLITE_OPEN_READONLY;
          wasm.poke32(resultFlags, grantedFlags);
        }
        return capi.SQLITE_OK;
      },
      xDelete: (_vfs: number, name: number) => {
        const { mount, path } = this.resolveName(name);
        return this.runWrite(mount, path, () =>
          mount.fileSystem.removePathSync(path),
        );
      },
      xAccess: (_vfs: number, name: number, _flags: number, result: number) => {
        const { mount, path } = this.resolveName(name);
        wasm.poke32(
          result,
          Number(Boolean(mount.fileSystem.findFile(path)?.size)),
        );
        return capi.SQLITE_OK;
      },
      xFullPathname: (
        _vfs: number,
        name: number,
        capacity: number,
        result: number,
      ) =>
        wasm.cstrncpy(result, name, capacity) < capacity
          ? capi.SQLITE_OK
          : capi.SQLITE_CANTOPEN,
      xCurrentTime: (_vfs: number, result: number) => {
        wasm.poke64f(result, UNIX_EPOCH_JULIAN_DAY + Date.now() / MS_PER_DAY);
        return capi.SQLITE_OK;
      },
      // All connections share one thread, so waiting cannot release a lock.
      xSleep: (_vfs: number, microseconds: number) => microseconds,
      xGetLastError: () => 0,
    };
  }
}
