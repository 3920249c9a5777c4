import type {CatchRecord} from '../../../models/catchRecord';
import {toPoundsAndOunces} from '../../../models/weight';
import type {Tables} from '../../database/Records';
import type {TextFileWriter} from '../TextFileWriter';
import {isConvertibleText} from './isConvertibleText';

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const HEADER =
  'caught_at,local_time,species,weight_kg,weight_lb,weight_oz,bait,water,swim,spot,rod,lat,lon,depth_m,temperature_c,bait_duration_min,notes';

export async function writeCatchesCsv(
  writer: TextFileWriter,
  catches: CatchRecord[],
  tables: Tables,
): Promise<void> {
  const namesById = new Map<string, string>();
  async function readName(
    kind: 'waters' | 'launchSites' | 'spots',
    id: string | null,
  ): Promise<string> {
    if (id === null) {
      return '';
    }
    const name = namesById.get(id) ?? (await tables[kind].get(id))?.name ?? '';
    namesById.set(id, name);
    return name;
  }

  await writer.write(`${BYTE_ORDER_MARK}${HEADER}\r\n`);
  for (const record of catches) {
    const {weightKg, baitDurationS} = record;
    const imperial = weightKg === null ? null : toPoundsAndOunces(weightKg);
    const cells = [
      new Date(record.caughtAt).toISOString(),
      formatLocalTime(record.caughtAt),
      quoteText(record.species),
      weightKg?.toFixed(3),
      imperial?.pounds,
      imperial?.ounces,
      quoteText(record.bait),
      quoteText(await readName('waters', record.waterId)),
      quoteText(await readName('launchSites', record.launchSiteId)),
      quoteText(await readName('spots', record.spotId)),
      record.rodNumber,
      record.lat?.toFixed(7),
      record.lon?.toFixed(7),
      record.depthM?.toFixed(2),
      record.waterTempC?.toFixed(1),
      baitDurationS && Math.round(baitDurationS / 60),
      quoteText(record.notes),
    ];
    await writer.write(`${cells.join(',')}\r\n`);
  }
}

/** Quotes do not keep a spreadsheet from converting a cell; a leading apostrophe does. */
function quoteText(text: string): string {
  const prefix = isConvertibleText(text) ? "'" : '';
  return text && `"${prefix}${text.replaceAll('"', '""')}"`;
}

/** In the phone's time zone, in the form that spreadsheets read as a date. */
function formatLocalTime(isoDate: string): string {
  const date = new Date(isoDate);
  const localMs = date.getTime() - date.getTimezoneOffset() * 60_000;
  return new Date(localMs).toISOString().slice(0, 16).replace('T', ' ');
}
