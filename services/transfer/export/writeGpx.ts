import type {Position} from '../../../models/position';
import type {Route} from '../../../models/route';
import type {Spot} from '../../../models/spot';
import type {TextFileWriter} from '../TextFileWriter';

const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Leadline" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3">
`;
/** XML 1.0 cannot hold these, not even escaped. */
const FORBIDDEN_CHARACTER_PATTERN =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFC\u{10000}-\u{10FFFF}]/gu;
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\r': '&#13;',
};

type FindSpot = (id: string) => Promise<Spot | null>;

/** Writes GPX 1.1. A spot's depth goes in Garmin's extension, which most chart plotters read. `findSpot` names the routes' points. */
export async function writeGpx(
  writer: TextFileWriter,
  spots: Spot[],
  routes: Route[],
  findSpot: FindSpot,
): Promise<void> {
  await writer.write(GPX_START);
  for (const spot of spots) {
    await writer.write(formatWaypoint(spot));
  }
  for (const route of routes) {
    await writer.write(await formatRoute(route, findSpot));
  }
  await writer.write('</gpx>\n');
}

function formatWaypoint(spot: Spot): string {
  const depth =
    spot.depthM === null
      ? ''
      : `<extensions><gpxx:WaypointExtension>${formatElement('gpxx:Depth', formatDecimal(spot.depthM))}</gpxx:WaypointExtension></extensions>`;
  // The schema fixes the order of these elements.
  const children = [
    formatElement('time', spot.createdAt),
    formatElement('name', spot.name),
    formatElement('desc', spot.notes),
    formatElement('type', spot.bottomType),
    depth,
  ];
  return `  <wpt ${formatPosition(spot)}>${children.join('')}</wpt>\n`;
}

async function formatRoute(route: Route, findSpot: FindSpot): Promise<string> {
  const points: string[] = [];
  for (const waypoint of route.waypoints) {
    const spot = waypoint.spotId ? await findSpot(waypoint.spotId) : null;
    const name = formatElement('name', spot?.name);
    points.push(`    <rtept ${formatPosition(waypoint)}>${name}</rtept>\n`);
  }
  return `  <rte>${formatElement('name', route.name)}\n${points.join('')}  </rte>\n`;
}

function formatPosition({lat, lon}: Position): string {
  return `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon)}"`;
}

/** JavaScript prints numbers below 1e-6 with an exponent, which GPX does not allow. */
function formatDecimal(value: number): string {
  return Math.abs(value) < 1e-6 ? value.toFixed(12) : String(value);
}

/** Empty when there is no text. */
function formatElement(name: string, text: string | null | undefined): string {
  const escapedText = text
    ?.replace(FORBIDDEN_CHARACTER_PATTERN, '')
    .replace(/[&<>\r]/g, character => ESCAPES[character]);
  return escapedText ? `<${name}>${escapedText}</${name}>` : '';
}
