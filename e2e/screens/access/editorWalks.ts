import type { Page } from '@playwright/test';
import { button, choose, expect, importFile, pickFile } from '../support';

export type Files = Record<'photo' | 'otherPhoto' | 'undated' | 'logo' | 'clip' | 'gif' | 'music' | 'broken', string>;

export type Walk = {
  page: Page;
  files: Files;
  /** Called in each state that the walk reaches. */
  look(state: string): Promise<void>;
};

function stepsOf({ page, look }: Walk) {
  const press = (name: string) => button(page, name).click();
  const tool = (name: string) => page.getByRole('tab', { name }).click();
  const done = async () => {
    await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  return {
    press,
    tool,
    done,
    pick: (name: string) => choose(page, name),
    flip: (name: string) => page.getByRole('switch', { name, exact: true }).click(),
    open: (name: string, file: string | string[]) => importFile(page, file, name),
    async visit(...names: string[]) {
      for (const name of names) {
        await tool(name);
        await look(name);
      }
    },
    async write(text: string) {
      await page.getByRole('textbox', { name: 'Your text' }).fill(text);
      await look('typing');
      await done();
    },
  };
}

async function timestamp(walk: Walk) {
  const { page, files, look } = walk;
  const { open, press, pick, flip, tool, visit, done } = stepsOf(walk);
  await open('Timestamp', files.clip);
  await look('file time');
  await press('Adjust');
  await look('camera clock');
  await done();
  await pick('Custom');
  await page.getByRole('textbox', { name: 'Date' }).fill('1960-01-01');
  await look('refused time');
  await pick('Now');
  await visit('Format');
  await page.getByRole('radio', { name: 'Own pattern' }).click();
  await look('own pattern');
  await done();
  await tool('Lines');
  await page.getByRole('textbox', { name: 'Note' }).fill('Roof 12, north side');
  await flip('Coordinates');
  await visit('Lines', 'Font', 'Colour');
  await page.getByRole('radio', { name: 'Other colour' }).first().click();
  await look('colour mixer');
  await done();
  await visit('Position', 'Layers');
  await press('Enlarge the picture');
  await look('enlarged');
}

async function batch(walk: Walk) {
  const { page, files, look } = walk;
  const { open, press, done } = stepsOf(walk);
  await open('Timestamp', [files.photo, files.undated, files.clip, files.broken]);
  await look('first file');
  await press('Next file');
  await look('doubtful file');
  await page.getByRole('button', { name: 'Apply changes to' }).click();
  await look('file sheet');
  await done();
  await press('Export');
  await expect(page.getByRole('heading', { name: 'Check these times' })).toBeVisible();
  await look('times to check');
  await page.getByRole('listitem').getByRole('button').first().click();
  await look('time sheet');
}

async function watermark(walk: Walk) {
  const { page, files, look } = walk;
  const { open, press, pick, tool, visit, write } = stepsOf(walk);
  await open('Watermark', files.photo);
  await look('no mark');
  await press('Text');
  await write('© Harbour Ceramics');
  await press('Save as template');
  await page.getByRole('textbox', { name: 'Name' }).fill('Shop');
  await look('naming');
  await press('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await look('saved');
  await tool('Style');
  await page.getByRole('switch', { name: 'Outline' }).click();
  await visit('Style', 'Adjust', 'Position', 'Repeat');
  await pick('Grid');
  await look('grid');
  await tool('Layers');
  await press('Add watermark');
  await pickFile(page, 'Image', files.logo);
  await expect(page.getByRole('img', { name: 'Image watermark' })).toBeVisible();
  await look('logo');
  await visit('Layers');
}

async function designer(walk: Walk) {
  const { page, files, look } = walk;
  const { open, press, pick, tool, visit, write } = stepsOf(walk);
  await open('Watermark', files.photo);
  await press('Design');
  await look('empty');
  await pickFile(page, 'Add image', files.logo);
  await expect(page.getByRole('img', { name: 'Image 1' })).toBeVisible();
  await visit('Style');
  await tool('Layers');
  await press('Add text');
  await write('Harbour Ceramics');
  await visit('Layers', 'Style', 'Place', 'Background');
  await pick('Gradient');
  await look('gradient');
  await visit('Starters');
  await press('Back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await look('leaving');
}

async function video(walk: Walk) {
  const { page, files, look } = walk;
  const { open, press, visit } = stepsOf(walk);
  await open('Video Edit', files.clip);
  await look('whole');
  await visit('Crop & rotate');
  await choose(page, '1:1');
  await press('Rotate right');
  await look('cropped');
  await visit('Trim', 'Speed', 'Sound');
  await chooseFile(page, 'Replace', files.broken);
  await expect(page.getByRole('alert')).toBeVisible();
  await look('refused sound');
  await chooseFile(page, 'Replace', files.music);
  await expect(button(page, 'Change')).toBeVisible();
  await look('replaced sound');
  await visit('Stamp');
}

async function chooseFile(page: Page, option: string, file: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), choose(page, option)]);
  await chooser.setFiles(file);
}

async function gif(walk: Walk) {
  const { open, press, visit } = stepsOf(walk);
  await open('GIF Edit', walk.files.gif);
  await visit('Trim', 'Crop & rotate', 'Stamp');
  await press('Add timestamp');
  await walk.look('stamp with a doubtful time');
}

async function image(walk: Walk) {
  const { files, look } = walk;
  const { open, press, pick, visit, write } = stepsOf(walk);
  await open('Image Edit', files.photo);
  await look('no filter');
  await pick('Warm');
  await visit('Filter', 'Adjust', 'Crop', 'Blur');
  await press('Rectangle');
  await look('rectangle');
  await pick('Move');
  await look('rectangle, move');
  await press('Done');
  await press('Brush');
  await look('brush');
  await press('Done');
  await press('Solid box');
  await look('box');
  await press('Done');
  await look('blur list');
  await visit('Mark up');
  await press('Arrow');
  await look('sticker');
  await press('Done');
  await press('Add text');
  await write('Crack');
  await look('text');
  await pick('Size');
  await look('text, size');
  await pick('Move');
  await look('text, move');
  await visit('Stamp');
}

async function slideshow(walk: Walk) {
  const { page, files, look } = walk;
  const { open, press, visit, done } = stepsOf(walk);
  await open('Slideshow', [files.photo, files.otherPhoto, files.undated]);
  await look('photos');
  await press('Add photos');
  await look('adding');
  await done();
  await visit('Frame', 'Music');
  await pickFile(page, 'Choose music', files.music);
  await expect(button(page, 'Remove music')).toBeVisible();
  await look('music');
  await visit('Stamp');
  await press('Add timestamp');
  await look('stamp');
}

/** Each starts at Home, and passes through every tool and sheet of one editor. */
export const WALKS = { timestamp, batch, watermark, designer, video, gif, image, slideshow };

/** What the walks type, which a narrow row may cut short. */
export const USERS_WORDS = ['Harbour Ceramics', 'Shop', 'Crack'];
