import { setupServer } from 'msw/node';

import * as handlerGroups from './handlers';

/** An in-memory server with the API's routes. It stores and returns records, and applies no rule. */
export const mockServer = setupServer(...Object.values(handlerGroups).flat());
