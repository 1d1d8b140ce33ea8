import { CREATE_AIRPORTS } from './001-airports';
import { CREATE_ROUTES } from './002-routes';
import { CREATE_NOTAMS } from './003-notams';
import { CREATE_ALERTS } from './004-alerts';

/** Append only: the script at index N upgrades format version N to N + 1, and released scripts never change. */
export const MIGRATIONS: readonly string[] = [CREATE_AIRPORTS, CREATE_ROUTES, CREATE_NOTAMS, CREATE_ALERTS];
