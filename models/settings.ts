import {z} from 'zod';

export const PALETTE_NAMES = ['classic', 'day', 'night', 'greyscale'] as const;

/** 12 ft, the length of a carp rod. */
const DEFAULT_WRAP_LENGTH_M = 3.6576;
export const MIN_WRAP_LENGTH_M = 1;
export const MAX_WRAP_LENGTH_M = 10;
const wrapLengthSchema = z
  .number()
  .min(MIN_WRAP_LENGTH_M)
  .max(MAX_WRAP_LENGTH_M);

/** Each field falls back on its own, so one unreadable value does not reset the others. */
const storedSettingsSchema = z.object({
  sonarMode: z.boolean().catch(true),
  batteryUnit: z.enum(['V', '%']).catch('%'),
  depthUnit: z.enum(['m', 'ft']).catch('m'),
  tempUnit: z.enum(['C', 'F']).catch('C'),
  distanceUnit: z.enum(['m', 'yd']).catch('m'),
  speedUnit: z.enum(['km/h', 'mph']).catch('km/h'),
  weightUnit: z.enum(['kg', 'lb']).nullable().catch(null),
  wrapLengthM: wrapLengthSchema.catch(DEFAULT_WRAP_LENGTH_M),
  keepAwake: z.boolean().catch(true),
  tripSounds: z.boolean().catch(true),
  depthAlarm: z.boolean().catch(false),
  depthAlarmM: z.number().positive().catch(1),
  fishAlarm: z.boolean().catch(false),
  theme: z.enum(['system', 'light', 'dark', 'night']).catch('system'),
  /** What the moon button returns to. */
  dayTheme: z.enum(['system', 'light', 'dark']).catch('system'),
  joystickSide: z.enum(['left', 'right']).catch('right'),
  liveLayout: z
    .enum(['sonarAndBoat', 'sonar', 'sonarAndMap', 'mapAndBoat'])
    .catch('sonarAndBoat'),
  headingUp: z.boolean().catch(false),
  palette: z.enum(PALETTE_NAMES).catch('classic'),
  gain: z.number().min(0).max(1).catch(0.5),
  noiseFilter: z.number().min(0).max(1).catch(0.3),
  fishIcons: z.boolean().catch(true),
  weedMarks: z.boolean().catch(true),
  onlineMap: z.enum(['unasked', 'allowed', 'declined']).catch('unasked'),
  mapLayer: z.enum(['map', 'satellite']).catch('map'),
  depthOverlay: z.enum(['depth', 'hardness', 'weed', 'off']).catch('depth'),
  shadedRelief: z.boolean().catch(true),
  depthLevel: z.enum(['reference', 'today']).catch('reference'),
});

/** The regions that measure in feet weigh in pounds. Deriving it here covers earlier releases' settings too. */
export const settingsSchema = storedSettingsSchema.transform(settings => ({
  ...settings,
  weightUnit:
    settings.weightUnit ?? (settings.depthUnit === 'ft' ? 'lb' : 'kg'),
}));

export type Settings = z.infer<typeof settingsSchema>;
export type DepthUnit = Settings['depthUnit'];
export type DistanceUnit = Settings['distanceUnit'];
export type SpeedUnit = Settings['speedUnit'];
export type TempUnit = Settings['tempUnit'];
export type PaletteName = Settings['palette'];

const FEET_REGIONS = ['US', 'GB', 'CA', 'IE'];
const YARD_REGIONS = ['US', 'GB'];
const FAHRENHEIT_REGIONS = ['US'];

export function getDefaultSettings(regionCode: string): Settings {
  return settingsSchema.parse({
    depthUnit: FEET_REGIONS.includes(regionCode) ? 'ft' : 'm',
    distanceUnit: YARD_REGIONS.includes(regionCode) ? 'yd' : 'm',
    speedUnit: YARD_REGIONS.includes(regionCode) ? 'mph' : 'km/h',
    tempUnit: FAHRENHEIT_REGIONS.includes(regionCode) ? 'F' : 'C',
  });
}

/** The changes that switch to `theme` and remember the day theme that it replaces. */
export function getThemeChanges(
  settings: Settings,
  theme: Settings['theme'],
): Partial<Settings> {
  return settings.theme === 'night'
    ? {theme}
    : {theme, dayTheme: settings.theme};
}
