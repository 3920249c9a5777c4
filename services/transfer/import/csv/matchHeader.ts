export type ColumnRole =
  | 'lat'
  | 'lon'
  /** Columns of N or S, and of E or W. */
  | 'latHemisphere'
  | 'lonHemisphere'
  | 'depth'
  /** The height of the bed, which is negative when it counts from the surface. */
  | 'elevation'
  | 'temperature'
  | 'date'
  | 'time'
  | 'name'
  | 'notes';

/**
 * Each pattern matches a header in lower case without accents or punctuation, and captures its unit.
 * For each role, an earlier pattern wins over a later one.
 */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  [
    'lat',
    /^(?:latitude|latitudine|latitud|lat|breite|breitengrad|breedtegraad)(|deg|degrees|decimal|decimaldegrees|dd|n|y|wgs84)$/,
  ],
  [
    'lon',
    /^(?:longitude|longtitude|longitudine|longitud|lon|long|lng|lange|langengrad|lengtegraad)(|deg|degrees|decimal|decimaldegrees|dd|e|x|wgs84)$/,
  ],
  [
    'depth',
    /^(?:water|wasser|bottom)?(?:depth|tiefe|profondeur|profondita|profundidad|diepte)(?:in(?!$))?(.*)$/,
  ],
  ['lat', /^y(|deg|degrees|lat|latitude|m|ft)$/],
  ['lon', /^x(|deg|degrees|lon|longitude|m|ft)$/],
  // KoggerApp's bottom track, which the user can correct, and then its sounder's own reading.
  ['depth', /^beamdistance(.{0,6})$/],
  ['depth', /^rangefinder(.{0,6})$/],
  [
    'latHemisphere',
    /^(?:ns|lat(?:itude)?(?:ns|hemisphere|hem|direction|dir|ref))$/,
  ],
  [
    'lonHemisphere',
    /^(?:ew|lon(?:g|gitude)?(?:ew|hemisphere|hem|direction|dir|ref))$/,
  ],
  [
    'temperature',
    /^(?:water|wasser)temp(?:erat(?:ur[ea]?|uur))?(?:deg)?(|c|f|celsius|fahrenheit)$/,
  ],
  [
    'temperature',
    /^temp(?:erat(?:ur[ea]?|uur))?(?:deg)?(|c|f|celsius|fahrenheit)$/,
  ],
  [
    'time',
    /^(?:utc|gmt|local|unix|elapsed)?(?:time|timestamp|datetime|epoch|utc|zeit|uhrzeit|heure|ora|hora|tijd)(|ms|millis|milliseconds|s|sec|seconds)(?:utc|gmt|local)?$/,
  ],
  ['date', /^(?:utc|gmt|local)?(?:date|datum|data|fecha)(?:utc|gmt|local)?$/],
  ['depth', /^z(?:depth)?(?!one)(.{0,6})$/],
  [
    'elevation',
    /^(?:(?:bottom|bed)elev(?:ation)?|elev(?:ation)?(?:bottom|bed))(.{0,6})$/,
  ],
  [
    'name',
    /^(?:(?:spot|waypoint)?name|spot|waypoint|title|label|nom|nome|nombre|naam)$/,
  ],
  [
    'notes',
    /^(?:notes?|desc|description|comments?|notiz|notizen|beschreibung|descrizione|notas|descripcion|notities|omschrijving)$/,
  ],
];

export interface HeaderMatch {
  role: ColumnRole;
  /** Empty when the header names none. */
  unit: string;
  /** Of two columns with one role, the lower rank is used. */
  rank: number;
  isUtc: boolean;
}

export function normalizeHeader(header: string): string {
  return header
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/^(gps|gnss|position)/, '');
}

/** What a CSV column or a GeoJSON property holds; null when the app does not use it. */
export function matchHeader(header: string): HeaderMatch | null {
  const key = normalizeHeader(header);
  for (const [rank, [role, pattern]] of HEADER_PATTERNS.entries()) {
    const match = pattern.exec(key);
    if (match) {
      return {role, unit: match[1] ?? '', rank, isUtc: /utc|gmt/.test(key)};
    }
  }
  return null;
}
