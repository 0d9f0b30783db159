import { ImportError } from '../../ImportError';
import { MAX_CONFIG_DEPTH } from '../../limits';
import { ConfigEditor } from './ConfigEditor';
import {
  getChild,
  isList,
  isMap,
  splitPath,
  type ConfigList,
  type ConfigMap,
  type ConfigNode,
} from './ConfigNode';

/** Returns the parsed `<fileId>.yaml`, the same object each time, or undefined when the archive lacks it. */
type LoadConfigFile = (fileId: string) => Promise<ConfigNode | undefined>;

interface MissingReference {
  /** The absent file, or the reference itself when only its node is absent. */
  name: string;
  /** True when the reference stands in the speller's settings, where a gap changes what the keys type. */
  affectsSpelling: boolean;
}

export interface ResolvedConfig {
  root: ConfigNode;
  missingReferences: MissingReference[];
}

interface Scope {
  fileId: string;
  affectsSpelling: boolean;
  depth: number;
}

const INCLUDE_KEY = '__include';
const PATCH_KEY = '__patch';
const SPELLING_KEY = /^speller(?:\/|$)/;
/** The keyboard has its own punctuation and keys, so the large files behind these sections are never loaded. */
const UNUSED_KEY = /^(?:punctuator|key_binder|recognizer)(?:\/|$)/;

function hasDirective(node: ConfigNode): boolean {
  return isMap(node) && (node.has(INCLUDE_KEY) || node.has(PATCH_KEY));
}

class ConfigResolver {
  readonly missingReferences: MissingReference[] = [];
  private readonly roots = new Map<string, ConfigNode | undefined>();
  private readonly resolvedNodes = new Map<ConfigNode, ConfigNode>();
  private readonly pendingNodes = new Set<ConfigNode>();

  constructor(
    private readonly loadFile: LoadConfigFile,
    private readonly editor: ConfigEditor,
  ) {}

  /** `reference` is `[file[.yaml]:]path[?]`. Returns null when its file or node is missing. */
  async resolveReference(
    reference: string,
    origin: Scope,
  ): Promise<ConfigNode> {
    const isOptional = reference.endsWith('?');
    const target = isOptional ? reference.slice(0, -1) : reference;
    const colonIndex = target.indexOf(':');
    const fileId =
      colonIndex > 0
        ? target.slice(0, colonIndex).replace(/\.yaml$/, '')
        : origin.fileId;
    const scope = { ...origin, fileId };
    const root = await this.loadRoot(fileId);
    let node = root ?? null;
    for (const key of splitPath(target.slice(colonIndex + 1))) {
      // An ancestor that is being resolved offers its literal children, which lets a file refer to its own nodes.
      const mustResolve = hasDirective(node) && !this.pendingNodes.has(node);
      node = getChild(
        mustResolve ? await this.resolveNode(node, scope) : node,
        key,
      );
    }
    if (this.pendingNodes.has(node)) {
      throw new ImportError('includeCycle', reference);
    }
    if (node === null && !isOptional) {
      this.missingReferences.push({
        name: root === undefined ? `${fileId}.yaml` : reference,
        affectsSpelling: origin.affectsSpelling,
      });
    }
    return this.resolveNode(node, scope);
  }

  /** Adds the automatic patch from `<id>.custom.yaml`, unless the root has a patch of its own. */
  private async loadRoot(fileId: string): Promise<ConfigNode | undefined> {
    if (!this.roots.has(fileId)) {
      const root = await this.loadFile(fileId);
      const entries = root !== undefined && isMap(root) ? root : new Map();
      const customId = `${fileId.replace(/\.schema$/, '')}.custom`;
      const isCustomized =
        !entries.has(PATCH_KEY) &&
        (await this.loadFile(customId)) !== undefined;
      this.roots.set(
        fileId,
        isCustomized
          ? new Map(entries).set(PATCH_KEY, `${customId}:/patch?`)
          : root,
      );
    }
    return this.roots.get(fileId);
  }

  private async resolveNode(
    node: ConfigNode,
    parent: Scope,
  ): Promise<ConfigNode> {
    if (node === null || typeof node === 'string') {
      return node;
    }
    const cachedResult = this.resolvedNodes.get(node);
    if (cachedResult !== undefined) {
      return cachedResult;
    }
    const fileName = `${parent.fileId}.yaml`;
    if (this.pendingNodes.has(node)) {
      throw new ImportError('includeCycle', fileName);
    }
    if (parent.depth > MAX_CONFIG_DEPTH) {
      throw new ImportError('configTooComplex', fileName);
    }
    const scope = { ...parent, depth: parent.depth + 1 };
    this.pendingNodes.add(node);
    const result = isList(node)
      ? await this.resolveList(node, scope)
      : await this.resolveMap(node, scope);
    this.pendingNodes.delete(node);
    this.resolvedNodes.set(node, result).set(result, result);
    return result;
  }

  private async resolveList(list: ConfigList, scope: Scope) {
    const items: ConfigNode[] = [];
    for (const item of list) {
      items.push(
        typeof item === 'string' ? item : await this.resolveNode(item, scope),
      );
    }
    return items;
  }

  /** Resolves the children, then the include, then the patches, in librime's order. */
  private async resolveMap(map: ConfigMap, scope: Scope): Promise<ConfigNode> {
    const children = new Map<string, ConfigNode>();
    for (const [key, child] of map) {
      if (key !== INCLUDE_KEY && key !== PATCH_KEY && !UNUSED_KEY.test(key)) {
        const affectsSpelling = scope.affectsSpelling || SPELLING_KEY.test(key);
        children.set(
          key,
          await this.resolveNode(child, { ...scope, affectsSpelling }),
        );
      }
    }
    const include = getChild(map, INCLUDE_KEY);
    const included =
      typeof include === 'string'
        ? await this.resolveReference(include, scope)
        : null;
    let result: ConfigNode =
      included === null ? children : this.editor.mergeTree(included, children);
    const patches = getChild(map, PATCH_KEY);
    for (const source of isList(patches) ? patches : [patches]) {
      const patch =
        typeof source === 'string'
          ? await this.resolveReference(source, scope)
          : await this.resolveNode(source, scope);
      result = isMap(patch) ? this.editor.applyPatch(result, patch) : result;
    }
    return result;
  }
}

/** Expands the `__include` and `__patch` directives of `<fileId>.yaml`, and applies its `.custom.yaml`. */
export async function resolveConfig(
  fileId: string,
  loadFile: LoadConfigFile,
): Promise<ResolvedConfig> {
  const resolver = new ConfigResolver(
    loadFile,
    new ConfigEditor(`${fileId}.yaml`),
  );
  const root = await resolver.resolveReference('/?', {
    fileId,
    affectsSpelling: false,
    depth: 0,
  });
  return { root, missingReferences: resolver.missingReferences };
}
