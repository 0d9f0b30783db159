import fc from 'fast-check';
import { HostTextProxy } from '../../../src/native/keyboard/HostTextProxy';
import type { TextProxyEvent } from '../../../src/services/TextProxy';
import { MemoryTextProxy } from '../../../src/session/MemoryTextProxy';
import { FakeTextProxyModule } from './FakeTextProxyModule';

function createFixture({ text = '', contextLength = 1000 } = {}) {
  const host = new FakeTextProxyModule(contextLength);
  host.field.setText(text);
  const proxy = new HostTextProxy(host);
  const events: TextProxyEvent[] = [];
  proxy.subscribe(event => events.push(event));
  return { host, proxy, events };
}

describe('own edits', () => {
  test('the context includes edits that the host has not applied', () => {
    const { host, proxy } = createFixture({ text: '你好👨‍👩‍👧' });

    proxy.deleteBackward();
    proxy.insertText('（）');
    proxy.moveCaret(-1);

    expect(host.field.getText()).toBe('你好👨‍👩‍👧');
    expect(proxy.getContext()).toEqual({
      before: '你好（',
      selected: '',
      after: '）',
    });
  });

  test('a snapshot that lacks the latest edit is ignored', () => {
    const { host, proxy, events } = createFixture();
    proxy.insertText('a');
    proxy.insertText('b');

    host.applyEdits(1);
    host.emitSnapshot();

    expect(proxy.getContext().before).toBe('ab');
    expect(events).toEqual([]);
  });

  test('a truncated confirmation is not a text change', () => {
    const { host, proxy, events } = createFixture({
      text: 'one two',
      contextLength: 5,
    });
    proxy.insertText(' three');

    host.applyEdits();
    host.emitSnapshot();

    expect(events).toEqual([]);
  });

  test('an empty context after Return is not a text change', () => {
    const { host, proxy, events } = createFixture({ text: 'line' });
    proxy.performReturn();

    host.applyEdits();
    host.emitSnapshot({ before: '' });

    expect(events).toEqual([]);
  });

  test('a host that exposes no text causes no text change', () => {
    const { host, proxy, events } = createFixture();
    proxy.insertText('ls');

    host.applyEdits();
    host.emitSnapshot({ before: '' });

    expect(events).toEqual([]);
  });

  test('an edit that the host refused leaves the context', () => {
    const { host, proxy } = createFixture({ text: '1234' });
    proxy.insertText('5');

    host.applyEdits();
    host.emitSnapshot({ before: '1234' });

    expect(proxy.getContext().before).toBe('1234');
  });

  test('Return in a send field triggers the action and adds no line break', () => {
    const { host, proxy } = createFixture();
    host.focusField({ returnKey: 'send' }, 'hi');

    proxy.performReturn();
    host.applyEdits();

    expect(host.field.actionCount).toBe(1);
    expect(proxy.getContext().before).toBe('hi');
  });

  test('a password is typed and never kept as context', () => {
    const { host, proxy } = createFixture();
    host.focusField({ isSecure: true });

    proxy.insertText('secret');
    host.applyEdits();

    expect(host.field.getText()).toBe('secret');
    expect(proxy.getContext().before).toBe('');
  });

  test('any interleaving of edits and snapshots gives the context of a synchronous field', () => {
    const step = fc.oneof(
      fc.constantFrom('a', '好', '词语', ' ').map(text => ({ text })),
      fc.integer({ min: -3, max: 3 }).map(offset => ({ offset })),
      fc.constantFrom('delete', 'return', 'apply', 'snapshot'),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 60, size: 'max' }), steps => {
        const { host, proxy, events } = createFixture();
        const reference = new MemoryTextProxy();
        const fields = [proxy, reference];
        for (const action of steps) {
          if (action === 'apply') {
            host.applyEdits(2);
          } else if (action === 'snapshot') {
            host.emitSnapshot();
          } else if (action === 'delete') {
            fields.forEach(field => field.deleteBackward());
          } else if (typeof action === 'string') {
            fields.forEach(field => field.performReturn());
          } else if ('text' in action) {
            fields.forEach(field => field.insertText(action.text));
          } else {
            fields.forEach(field => field.moveCaret(action.offset));
          }
          expect(proxy.getContext()).toEqual(reference.getContext());
        }
        host.applyEdits();
        expect(host.field.getText()).toBe(reference.getText());
        expect(events).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('changes by the host', () => {
  test.each([
    ['clearing the field', 'sent', '', 0, 0],
    ['pasting into an empty field', '', 'pasted', 6, 6],
    ['moving the caret in repeating text', 'hahaha', 'hahaha', 4, 4],
    ['selecting text', 'word', 'word', 0, 4],
    ['replacing a word', 'a teh', 'a the', 5, 5],
    ['appending a repeated character', '哈哈', '哈哈哈', 3, 3],
  ])('%s is a text change', (_, text, newText, start, end) => {
    const { host, proxy, events } = createFixture({ text });

    host.field.setText(newText, start, end);
    host.emitSnapshot();

    expect(events).toEqual(['textChange']);
    expect(proxy.getContext()).toEqual(host.field.getContext());
  });

  test('a change during a burst of edits is reported when the burst ends', () => {
    const { host, proxy, events } = createFixture({ text: 'sent ' });
    proxy.insertText('x');
    host.field.setText('other ');
    host.emitSnapshot();

    host.applyEdits();
    host.emitSnapshot();

    expect(events).toEqual(['textChange']);
    expect(proxy.getContext().before).toBe('other x');
  });

  test('an edit sent before a field change does not reach the new field', () => {
    const { host, proxy, events } = createFixture();
    proxy.insertText('private draft');

    host.focusField({ kind: 'url' }, 'https://');
    host.applyEdits();
    host.emitSnapshot();

    expect(host.field.getText()).toBe('https://');
    expect(proxy.getContext().before).toBe('https://');
    expect(events).toEqual(['fieldChange']);
  });

  test('new traits on the same field are a field change that keeps its edits', () => {
    const { host, proxy, events } = createFixture();
    proxy.insertText('hi');

    host.field.focusField({ returnKey: 'send' });
    host.emitSnapshot();
    host.applyEdits();

    expect(events).toEqual(['fieldChange']);
    expect(proxy.getTraits().returnKey).toBe('send');
    expect(host.field.getText()).toBe('hi');
  });
});
