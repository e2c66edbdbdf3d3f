import { CHRISTIAN_SERIES } from './christian';
import { CIVIC_SERIES } from './civic';
import { HINDU_SERIES } from './hindu';
import { MUSLIM_SERIES } from './muslim';
import { ONAM_SERIES } from './onam';
import { ROUTINE_SERIES } from './routine';
import { TEMPLE_SERIES } from './temple';

export const ALL_SERIES = [
  ...ONAM_SERIES,
  ...HINDU_SERIES,
  ...TEMPLE_SERIES,
  ...MUSLIM_SERIES,
  ...CHRISTIAN_SERIES,
  ...CIVIC_SERIES,
  ...ROUTINE_SERIES,
];
