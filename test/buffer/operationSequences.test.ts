import fc from 'fast-check';
import {
  createBufferFixture,
  getBlocks,
  getBlockTexts,
} from '../support/createBufferFixture';

type Fixture = ReturnType<typeof createBufferFixture>;

const TEXTS = [
  '好',
  'a',
  '，',
  '。',
  '. ',
  '3',
  ' ',
  '\n',
  '\r\n',
  '𠮷',
  '一。\n二！',
  'x\n',
];
const OPERATIONS = [
  'type',
  'type',
  'type',
  'paste',
  'return',
  'delete',
  'moveCaret',
  'split',
  'merge',
  'move',
  'deleteBlock',
  'undo',
  'tap',
  'send',
  'sendAll',
  'wait',
  'toggleEditing',
  'reopen',
] as const;

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...OPERATIONS),
  text: fc.constantFrom(...TEXTS),
  first: fc.nat(20),
  second: fc.nat(20),
});

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

// Insertion turns line breaks into spaces or drops them, so texts are compared without whitespace.
const removeWhitespace = (text: string) => text.replace(/\s/g, '');

/** Applies `step`, and returns the expected text of the Buffer and the text that the field must have gained. */
function applyStep({ buffer, editor, scheduler }: Fixture, step: Step) {
  const { blocks, caret } = buffer.state.getState().draft;
  const texts = getBlockTexts(buffer);
  const text = texts.join('');
  const caretOffset =
    texts.slice(0, caret.blockIndex).join('').length + (caret.offset ?? 0);
  const [before, after] = [text.slice(0, caretOffset), text.slice(caretOffset)];
  const index = step.first % Math.max(blocks.length, 1);
  const targetIndex = step.second % Math.max(blocks.length, 1);
  const id = blocks[index]?.id;
  const takeBlock = (taken: number) => ({
    remaining: texts.filter((_, other) => other !== taken).join(''),
    inserted: texts[taken] ?? '',
  });

  switch (step.operation) {
    case 'type':
      editor.insertText(step.text);
      return { remaining: before + step.text + after };
    case 'paste':
      editor.appendText(step.text, step.first % 2 ? 'clipboard' : 'ai');
      return { remaining: text + step.text };
    case 'delete':
      editor.deleteBackward();
      return { remaining: [...before].slice(0, -1).join('') + after };
    case 'move':
      editor.moveBlock(id, targetIndex);
      texts.splice(targetIndex, 0, ...texts.splice(index, 1));
      return { remaining: texts.join('') };
    case 'deleteBlock':
      editor.deleteBlocks(new Set([id]));
      return { remaining: takeBlock(index).remaining };
    case 'tap':
      buffer.insertBlock(id);
      return takeBlock(index);
    case 'send':
      buffer.insertNextBlock();
      return takeBlock(0);
    case 'sendAll':
      buffer.insertAllBlocks();
      return { remaining: '', inserted: text };
    case 'wait': {
      const { isOpen, isEditing } = buffer.state.getState();
      buffer.notifyKey();
      scheduler.advanceTime(1000);
      const dueIndex = blocks.findIndex(
        block => block.origin === 'typed' && block.text.trim() !== '',
      );
      return takeBlock(isOpen && !isEditing ? dueIndex : -1);
    }
    case 'return':
      buffer.endBlock();
      break;
    case 'moveCaret':
      editor.moveCaret(step.first - step.second);
      break;
    case 'split':
      editor.splitBlock();
      break;
    case 'merge':
      editor.mergeBlocks(new Set([id, blocks[index + 1]?.id]));
      break;
    case 'undo':
      if (buffer.state.getState().canUndo) {
        editor.undo();
        editor.redo();
      }
      break;
    case 'toggleEditing':
      buffer.setEditing(step.first % 2 === 0);
      break;
    case 'reopen':
      buffer.close();
      buffer.open();
      break;
  }
  return { remaining: text };
}

test.each(['send', 'newline'] as const)(
  'no sequence of operations loses, duplicates or reorders text, or presses Return in a %s field',
  returnKey => {
    const forbiddenInsertion = returnKey === 'send' ? /[\r\n]/ : /[\r\n]\s*$/;
    fc.assert(
      fc.property(
        fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
        steps => {
          const fixture = createBufferFixture({
            field: { returnKey },
            settings: { timedInsert: true, timedIntervalSec: 1 },
          });
          const { buffer, textProxy } = fixture;
          const performReturn = jest.spyOn(textProxy, 'performReturn');
          const insertText = jest.spyOn(textProxy, 'insertText');

          for (const step of steps) {
            const fieldText = textProxy.getText();
            const expected: { remaining: string; inserted?: string } =
              applyStep(fixture, step);
            const ids = getBlocks(buffer).map(block => block.id);

            expect(
              [getBlockTexts(buffer).join(''), textProxy.getText()].map(
                removeWhitespace,
              ),
            ).toEqual(
              [expected.remaining, fieldText + (expected.inserted ?? '')].map(
                removeWhitespace,
              ),
            );
            expect(getBlockTexts(buffer)).not.toContain('');
            expect(new Set(ids).size).toBe(ids.length);
          }
          expect(performReturn).not.toHaveBeenCalled();
          expect(
            insertText.mock.calls.filter(([text]) =>
              forbiddenInsertion.test(text),
            ),
          ).toEqual([]);
        },
      ),
      { seed: 5, numRuns: 300 },
    );
  },
);
