import type { en } from '../en';
import { common } from './common';
import { emails } from './emails';
import { notifications } from './notifications';
import { printing } from './printing';
import { reports } from './reports';

export const bn: typeof en = {
  common,
  emails,
  notifications,
  printing,
  reports,
};
