import { ISO_FORMAT } from '@video-stamp/model';

/** 05/03 and 03/05 look alike, so each sample also says its order. */
export const FORMAT_NAMES = {
  'yyyy-MM-dd HH:mm:ss': 'yearFirst',
  'dd/MM/yyyy HH:mm': 'dayFirst',
  'MM/dd/yyyy hh:mm a': 'monthFirst',
  'd MMM yyyy HH:mm': 'monthName',
  [ISO_FORMAT]: 'iso',
  'yyyy-MM-dd': 'dateYearFirst',
  'dd/MM/yyyy': 'dateDayFirst',
  'MM/dd/yyyy': 'dateMonthFirst',
  'd MMM yyyy': 'dateMonthName',
} as const;
