import openApiDocument from '../../server/openapi.json';
import { MOCK_API_URL } from './createHandler';
import { mockServer } from './server';

it('has exactly one handler for every route of the API', () => {
  const apiRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${MOCK_API_URL}${path}`),
  );

  const handlerRoutes = mockServer
    .listHandlers()
    .map(({ info }) => `${info.method} ${info.path.replace(/:([a-z]\w*)/gi, '{$1}')}`);

  expect(handlerRoutes.sort()).toEqual(apiRoutes.sort());
});
