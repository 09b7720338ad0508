import { http } from 'msw';
import { setupServer } from 'msw/node';

import { MOCK_API_URL } from './createHandler';
import * as handlerGroups from './handlers';

export const MOCK_HANDLERS = Object.values(handlerGroups).flat();

/** An in-memory server with the API's routes. It stores and returns records, and applies no rule. */
export const mockServer = setupServer(
  // MSW would compile each route's pattern for every request, which is slow with this many.
  http.all(`${MOCK_API_URL}/*`, ({ request }) => {
    const requestUrl = new URL(request.url);
    for (const handler of MOCK_HANDLERS) {
      const response = handler.handleRequest(request, requestUrl);
      if (response) return response;
    }
    return undefined;
  }),
);
