import { browse } from './browse';
import { common } from './common';
import { contribute } from './contribute';
import { detail } from './detail';
import { hours } from './hours';
import { iqamah } from './iqamah';
import { map } from './map';
import { onboarding } from './onboarding';
import { reminders } from './reminders';
import { saved } from './saved';
import { settings } from './settings';

export const en = {
  browse,
  common,
  contribute,
  detail,
  hours,
  iqamah,
  map,
  onboarding,
  reminders,
  saved,
  settings,
};
