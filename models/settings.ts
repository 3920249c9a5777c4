import {z} from 'zod';

export const PALETTE_NAMES = ['classic', 'day', 'night', 'greyscale'] as const;

/** Each field falls back on its own, so one unreadable value does not reset the others. */
export const settingsSchema = z.object({
  sonarMode: z.boolean().catch(true),
  batteryUnit: z.enum(['V', '%']).catch('%'),
  depthUnit: z.enum(['m', 'ft']).catch('m'),
  tempUnit: z.enum(['C', 'F']).catch('C'),
  keepAwake: z.boolean().catch(true),
  theme: z.enum(['system', 'light', 'dark', 'night']).catch('system'),
  joystickSide: z.enum(['left', 'right']).catch('right'),
  liveLayout: z
    .enum(['sonarAndBoat', 'sonar', 'sonarAndMap'])
    .catch('sonarAndBoat'),
  palette: z.enum(PALETTE_NAMES).catch('classic'),
  gain: z.number().min(0).max(1).catch(0.5),
  noiseFilter: z.number().min(0).max(1).catch(0.3),
  fishIcons: z.boolean().catch(true),
  onlineMap: z.enum(['unasked', 'allowed', 'declined']).catch('unasked'),
  mapLayer: z.enum(['map', 'satellite']).catch('map'),
  depthOverlay: z.enum(['depth', 'hardness', 'off']).catch('depth'),
  depthLevel: z.enum(['reference', 'today']).catch('reference'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DepthUnit = Settings['depthUnit'];
export type TempUnit = Settings['tempUnit'];
export type PaletteName = Settings['palette'];

const FEET_REGIONS = ['US', 'GB', 'CA', 'IE'];
const FAHRENHEIT_REGIONS = ['US'];

export function getDefaultSettings(regionCode: string): Settings {
  return settingsSchema.parse({
    depthUnit: FEET_REGIONS.includes(regionCode) ? 'ft' : 'm',
    tempUnit: FAHRENHEIT_REGIONS.includes(regionCode) ? 'F' : 'C',
  });
}
