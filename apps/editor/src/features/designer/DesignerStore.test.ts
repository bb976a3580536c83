import { DEFAULT_MARK_PLACEMENT, starterOf } from '@video-stamp/model';
import { DesignerStore } from './DesignerStore';

const starter = (id) => starterOf(id, (word) => word);
const placement = { ...DEFAULT_MARK_PLACEMENT, anchor: 2, opacity: 0.4 };
const template = { id: 't', name: 'Shop', design: starter('handle').design, placement, createdAt: 0, updatedAt: 0 };

test("a new design takes a starter's placement, and a saved template keeps its own", () => {
  const [fresh, saved] = [new DesignerStore(null), new DesignerStore(template)];
  for (const designer of [fresh, saved]) designer.open(starter('proof'));
  expect(fresh.placement.repeat).toBe('grid');
  expect(saved.placement).toEqual(placement);
  fresh.undo();
  expect(fresh.placement).toEqual(DEFAULT_MARK_PLACEMENT);
});

test('adding a text, typing it and shrinking it to fit are one step', () => {
  const designer = new DesignerStore(null);
  designer.addText();
  for (const text of ['S', 'Shop']) designer.type(text);
  designer.finishTyping();
  designer.measure(designer.chosen.id, { width: 10, height: 1 });
  expect(designer.design.layers).toMatchObject([{ text: 'Shop', size: expect.closeTo(0.086) }]);
  designer.undo();
  expect([designer.design, designer.canUndo, designer.hasChanges]).toEqual([null, false, false]);
});

test('a text that is left blank has its words again', () => {
  const designer = new DesignerStore(template);
  designer.startTyping();
  designer.type(' ');
  designer.finishTyping();
  expect(designer.design).toEqual(template.design);
  expect(designer.hasChanges).toBe(false);
});

test.each([
  ['Shop', ['text', 'image']],
  ['\u200b', ['image']],
])('an image that arrives while %j is typed waits for the end of it', (text, kinds) => {
  const designer = new DesignerStore(null);
  designer.addText();
  designer.addImage('logo.png');
  expect([designer.typing, designer.chosen.layer.kind]).toEqual([true, 'text']);
  designer.type(text);
  designer.finishTyping();
  expect(designer.sketch.layers.map(({ layer }) => layer.kind)).toEqual(kinds);
});
