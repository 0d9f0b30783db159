import { BufferController } from '../../src/buffer/BufferController';
import { Store } from '../../src/services/Store';
import type { FieldTraits } from '../../src/services/TextProxy';
import { MemoryTextProxy } from '../../src/session/MemoryTextProxy';
import { DEFAULT_SETTINGS, type Settings } from '../../src/storage/settings';
import { splitGraphemes } from '../../src/text/graphemes';
import { ManualScheduler } from './ManualScheduler';

export function getBlocks(buffer: BufferController) {
  return buffer.state.getState().draft.blocks;
}

export function getBlockTexts(buffer: BufferController) {
  return getBlocks(buffer).map(block => block.text);
}

export function getBlockIds(buffer: BufferController, ...indexes: number[]) {
  return new Set(indexes.map(index => getBlocks(buffer)[index].id));
}

/** An open Buffer over a chat field, with no session. */
export function createBufferFixture(
  options: { settings?: Partial<Settings>; field?: Partial<FieldTraits> } = {},
) {
  const scheduler = new ManualScheduler();
  const textProxy = new MemoryTextProxy({
    returnKey: 'send',
    ...options.field,
  });
  const settings = new Store({ ...DEFAULT_SETTINGS, ...options.settings });
  const buffer = new BufferController({ textProxy, scheduler, settings });
  buffer.open();
  return {
    buffer,
    editor: buffer.editor,
    textProxy,
    scheduler,
    /** Types one grapheme a key; `\n` is Return. */
    typeText(text: string) {
      for (const grapheme of splitGraphemes(text)) {
        buffer.notifyKey();
        if (grapheme === '\n') {
          buffer.endBlock();
        } else {
          buffer.target.insertText(grapheme);
        }
      }
    },
  };
}
