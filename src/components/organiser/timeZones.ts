import {foldText} from '../../../core/foldText';

/** Intl lists these zones by their former IANA names. */
const CURRENT_ZONE_NAMES: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

export const formatTimeZone = (timeZone: string): string =>
  (CURRENT_ZONE_NAMES[timeZone] ?? timeZone).replace(/_/g, ' ');

/** Matches `query` against each zone's identifier and its display name. */
export const searchTimeZones = (
  timeZones: string[],
  query: string,
): string[] => {
  const foldedQuery = foldText(query.trim());
  return timeZones.filter(timeZone =>
    [timeZone, formatTimeZone(timeZone)].some(name =>
      foldText(name).includes(foldedQuery),
    ),
  );
};
