import { DEFAULT_TIMESTAMP, EMPTY_EDIT } from '@video-stamp/model';
import { EditorStore } from './EditorStore';

const at = (anchor) => ({ ...EMPTY_EDIT, overlays: [{ ...DEFAULT_TIMESTAMP, anchor }] });

function setUp() {
  const saveEdit = jest.fn(async () => {});
  return { editor: new EditorStore({ id: 'p', edit: at(8) }, { saveEdit }), saveEdit };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('each change is saved without being asked, an undo and an unfinished move too', async () => {
  const { editor, saveEdit } = setUp();
  for (const change of [() => editor.apply(at(1)), editor.undo, () => editor.adjust(at(2))]) {
    change();
    await jest.runAllTimersAsync();
  }
  expect(saveEdit.mock.calls).toEqual([at(1), at(8), at(2)].map((edit) => ['p', edit]));
});

test('choosing what is already chosen is no step and no save', async () => {
  const { editor, saveEdit } = setUp();
  editor.apply(at(8));
  expect(await editor.save()).toBe(true);
  expect(editor.canUndo).toBe(false);
  expect(saveEdit).not.toHaveBeenCalled();
});

test('a slow save is never overtaken, and `save` waits for the newest edit', async () => {
  const { editor, saveEdit } = setUp();
  let stored;
  saveEdit.mockImplementation(async (_, edit) => {
    await new Promise((done) => setTimeout(done, edit.overlays[0].anchor === 1 ? 900 : 10));
    stored = edit;
  });
  editor.apply(at(1));
  await jest.advanceTimersByTimeAsync(1);
  editor.apply(at(2));
  const whenSaved = editor.save().then(() => stored);
  await jest.runAllTimersAsync();
  expect([await whenSaved, stored]).toEqual([at(2), at(2)]);
});

test('a failed save is reported and keeps the edit for a retry', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { editor, saveEdit } = setUp();
  saveEdit.mockRejectedValue(new Error('disk full'));
  editor.apply(at(1));
  expect([await editor.save(), editor.saveFailed]).toEqual([false, true]);
  saveEdit.mockResolvedValue();
  expect([await editor.save(), editor.saveFailed]).toEqual([true, false]);
  expect(saveEdit).toHaveBeenLastCalledWith('p', at(1));
  warn.mockRestore();
});

test('an overlay stays chosen when it changes places, also through undo', () => {
  const overlays = [0, 1, 2].map((anchor) => ({ ...DEFAULT_TIMESTAMP, anchor }));
  const editor = new EditorStore({ id: 'p', edit: { ...EMPTY_EDIT, overlays } }, { saveEdit: async () => {} });
  const state = () => [editor.edit.overlays.map(({ anchor }) => anchor), editor.indexOf('timestamp')];
  editor.select(0);
  editor.raise(0, 1);
  expect(state()).toEqual([[1, 0, 2], 1]);
  editor.raise(2, -1);
  expect(state()).toEqual([[1, 2, 0], 2]);
  editor.undo();
  expect(state()).toEqual([[1, 0, 2], 1]);
});
