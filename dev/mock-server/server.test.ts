import openApiDocument from '../../server/openapi.json';
import { MOCK_HANDLERS } from './server';

it('has exactly one handler for every route of the API', () => {
  const apiRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );

  const handlerRoutes = MOCK_HANDLERS.map(({ method, url }) => `${method} ${url}`);

  expect(handlerRoutes.sort()).toEqual(apiRoutes.sort());
});
