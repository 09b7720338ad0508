import { searchTimeZones } from './timeZones';

const listNames = (query) => searchTimeZones(query, 'Europe/Dublin').map(({ name }) => name);

it('finds a zone by a city, with or without accents', () => {
  expect(listNames('são paulo')).toEqual(['America/Sao_Paulo']);
});

it("lists the zones of the current zone's country without a query", () => {
  expect(listNames('')).toEqual(['Europe/Dublin']);
});
