import { COLORS } from './tokens';

export const LOGO_VIEW_BOX = '0 0 100 100';

/** An aircraft symbol that leaves an open ring. `npm run build:icons` draws the app icons from it. */
export const LOGO_PATHS = [
  {
    d: 'M48 21a29 29 0 1 0 31 31a4 4 0 0 0-8-.6a21 21 0 1 1-22.4-22.4a4 4 0 0 0-.6-8z',
    fill: COLORS.dark.inverse,
    fillOpacity: 0.55,
  },
  {
    d: 'M74.5 23q4.5-2 2.5 2.5L59.5 63q-1.8 3.2-3.2-.2L52 48l-14.8-4.3q-3.4-1.4-.2-3.2z',
    fill: COLORS.dark.inverse,
    fillOpacity: 1,
  },
];
