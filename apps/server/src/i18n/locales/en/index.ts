import { common } from './common';
import { emails } from './emails';
import { notifications } from './notifications';
import { printing } from './printing';
import { reports } from './reports';

export const en = {
  common,
  emails,
  notifications,
  printing,
  reports,
};
