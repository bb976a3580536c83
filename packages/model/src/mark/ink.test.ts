import { expect, test } from 'vitest';
import { isDarkInk } from './ink';

test('every way of writing a colour is told dark or light', () => {
  expect(['#000', '#1565d8', '#00000099'].map(isDarkInk)).toEqual([true, true, true]);
  expect(['#FFF', '#ffe433', '#ffffff10'].map(isDarkInk)).toEqual([false, false, false]);
});
