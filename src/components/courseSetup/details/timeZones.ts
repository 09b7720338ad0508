import { rawTimeZones } from '@vvo/tzdb';
import { deburr } from 'es-toolkit';

interface TimeZoneOption {
  name: string;
  countryName: string;
  mainCities: string[];
}

const MAX_RESULT_COUNT = 30;

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ');
}

function normalizeText(text: string): string {
  return deburr(formatTimeZone(text)).toLowerCase().trim();
}

/** Without a `query`, lists the zones in the country of `currentName`. */
export function searchTimeZones(query: string, currentName: string): TimeZoneOption[] {
  const text = normalizeText(query);
  const currentZone = rawTimeZones.find(({ group }) => group.includes(currentName));
  return rawTimeZones
    .filter(({ countryCode, countryName, alternativeName, group, mainCities }) =>
      text === ''
        ? countryCode === currentZone?.countryCode
        : normalizeText([countryName, alternativeName, ...group, ...mainCities].join()).includes(
            text,
          ),
    )
    .slice(0, MAX_RESULT_COUNT);
}
