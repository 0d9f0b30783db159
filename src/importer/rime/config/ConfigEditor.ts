import { ImportError } from '../../ImportError';
import { MAX_CONFIG_DEPTH, MAX_CONFIG_NODE_COUNT } from '../../limits';
import {
  isList,
  isMap,
  parseListKey,
  splitPath,
  type ConfigMap,
  type ConfigNode,
} from './ConfigNode';

type UpdateNode = (node: ConfigNode) => ConfigNode;

/** `path/+` appends or merges, and `path/=` replaces. */
const KEY_WITH_OPERATOR = /^(.*)\/([+=])$/;
/** Copying a child costs far less than an edit. */
const COPIED_CHILDREN_PER_EDIT = 20;

function isEmpty(node: ConfigNode): boolean {
  return node === null || (isMap(node) && node.size === 0);
}

/** Applies Rime's merges and patches to immutable nodes, within one budget of work. */
export class ConfigEditor {
  private editCount = 0;

  constructor(private readonly fileName: string) {}

  /** Overlays the keys beside an `__include` on the included node. */
  mergeTree(target: ConfigNode, overrides: ConfigMap): ConfigNode {
    return this.applyEdits(target, overrides, true);
  }

  /** The keys of `patch` are slash-separated paths. */
  applyPatch(target: ConfigNode, patch: ConfigMap): ConfigNode {
    return this.applyEdits(target, patch, false);
  }

  private applyEdits(target: ConfigNode, edits: ConfigMap, isMerge: boolean) {
    let result = target;
    for (const [key, value] of edits) {
      const match = KEY_WITH_OPERATOR.exec(key);
      const isDirective = key === '__append' || key === '__merge';
      const path = isDirective ? '' : (match?.[1] ?? key);
      const combines =
        isDirective ||
        match?.[2] === '+' ||
        (isMerge && match === null && (value === null || isMap(value)));
      const keys = isMerge && path !== '' ? [path] : splitPath(path);
      this.addEditCount(keys.length > MAX_CONFIG_DEPTH ? Infinity : 1);
      result = this.updatePath(result, keys, node =>
        combines ? this.combineNodes(node, value) : value,
      );
    }
    return result;
  }

  private combineNodes(node: ConfigNode, value: ConfigNode): ConfigNode {
    if (value === null) {
      return node;
    }
    if (isMap(value)) {
      return this.mergeTree(node, value);
    }
    if (isList(node) && isList(value)) {
      this.countCopies(node.length + value.length);
      return [...node, ...value];
    }
    if (typeof node === 'string' && typeof value === 'string') {
      this.countCopies(node.length + value.length);
      return node + value;
    }
    return isEmpty(node) ? value : node;
  }

  private updatePath(
    node: ConfigNode,
    keys: readonly string[],
    updateNode: UpdateNode,
  ): ConfigNode {
    if (keys.length === 0) {
      return updateNode(node);
    }
    const [key, ...childKeys] = keys;
    const items = isList(node) ? node : [];
    const listKey = parseListKey(key, items.length);
    if (listKey !== null) {
      const { index, inserts } = listKey;
      const item = inserts ? null : (items[index] ?? null);
      this.countCopies(items.length);
      return [
        ...items.slice(0, index),
        this.updatePath(item, childKeys, updateNode),
        ...items.slice(inserts ? index : index + 1),
      ];
    }
    const entries = new Map(isMap(node) ? node : []);
    this.countCopies(entries.size);
    return entries.set(
      key,
      this.updatePath(entries.get(key) ?? null, childKeys, updateNode),
    );
  }

  private countCopies(childCount: number): void {
    this.addEditCount(childCount / COPIED_CHILDREN_PER_EDIT);
  }

  private addEditCount(editCount: number): void {
    this.editCount += editCount;
    if (this.editCount > MAX_CONFIG_NODE_COUNT) {
      throw new ImportError('configTooComplex', this.fileName);
    }
  }
}
