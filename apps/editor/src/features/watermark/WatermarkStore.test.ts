import { DEFAULT_MARK_PLACEMENT, designOf, EMPTY_EDIT } from '@video-stamp/model';
import { phone } from '../../../test/doubles/phone';
import { templates } from '../../data/templates';
import { EditorStore } from '../../editing/EditorStore';
import { engine } from '../../platform/engine';
import { WatermarkStore } from './WatermarkStore';

jest.mock('../../platform/engine', () => ({ engine: require('../../../test/doubles/engine').engine }));

const SHAPES = { image: [1, 3], text: [16, 1] };
let mark;

beforeEach(() => {
  jest.spyOn(engine, 'design').mockImplementation(async ({ design: { layers } }) => {
    const [width, height] = SHAPES[layers[0].kind].map((side) => side * layers[0].size);
    return { uri: 'data:image/png;base64,', extent: { x: 0, y: 0, width, height } };
  });
  phone.choice = [{ name: 'logo.png', contents: 'logo', type: 'image' }];
  const project = { id: 'p', edit: EMPTY_EDIT, sources: [{ info: { width: 1280, height: 720 } }] };
  mark = new WatermarkStore(new EditorStore(project, { saveEdit: async () => {} }));
});

const shown = () => mark.editor.edit.overlays.map(({ text }) => text ?? 'logo');

function write(text) {
  mark.startTyping();
  mark.type(text);
  mark.stopTyping();
}

test.each([
  ['undone', (editor) => editor.undo()],
  ['removed', (editor) => editor.remove(1)],
])('once the chosen mark is %s, a text replaces no other', async (_, takeAway) => {
  await mark.chooseImage();
  mark.editor.select('watermark');
  write('One');
  takeAway(mark.editor);
  write('Two');
  expect(shown()).toEqual(['logo', 'Two']);
});

test('the choice follows its mark through undo and redo', () => {
  const { editor } = mark;
  write('One');
  editor.select('watermark');
  write('Two');
  const steps = [editor.undo, editor.redo, () => editor.remove(0), editor.undo];
  const chosen = steps.map((step) => {
    step();
    return mark.words?.text;
  });
  expect(chosen).toEqual([undefined, 'Two', 'Two', 'Two']);
});

test('an image that arrives during the typing loses no text', async () => {
  const arrival = mark.chooseImage();
  write('One');
  await arrival;
  expect(shown()).toEqual(['One', 'logo']);
});

test('an invisible text adds no mark', () => {
  write('\u200b\u200d');
  expect(shown()).toEqual([]);
});

test('a tall image or template is lowered until it is whole', async () => {
  await mark.chooseImage();
  expect(mark.layer.scale).toBe(0.18);
  const { id } = await templates.save({
    name: 'Tall',
    design: designOf(mark.layer),
    placement: DEFAULT_MARK_PLACEMENT,
  });
  await mark.applyTemplate(id);
  expect(mark.editor.edit.overlays).toMatchObject([{ templateId: id, scale: 0.18 }]);
});

test.each(['text', 'image'])('a lone %s is saved at a size that fits the canvas', async (kind) => {
  const save = jest.spyOn(templates, 'save');
  await (kind === 'text' ? write('A long line') : mark.chooseImage());
  await mark.saveAsTemplate('Mine');
  expect(save.mock.lastCall[0].design.layers[0].size * Math.max(...SHAPES[kind])).toBeCloseTo(0.86);
});
