// The part of the firmware server that the app's dev entry imports, so it uses no Node module.

/** The prefix makes the bundler pass the value to the app too. */
export const FIRMWARE_SERVER_PORT = Number(
  process.env.EXPO_PUBLIC_FIRMWARE_SERVER_PORT || 8082,
);

export const FIRMWARE_SERVER_MODES = [
  'matching',
  /** One byte of the image differs from the record's hash. */
  'corrupt',
  'slow',
  /** The image stops halfway, and the connection stays open. */
  'stalled',
  'error',
] as const;

export type FirmwareServerMode = (typeof FIRMWARE_SERVER_MODES)[number];

export function getFirmwareUrlTemplate(origin: string): string {
  return `${origin}/firmware/{model}`;
}

export async function setFirmwareServerMode(
  origin: string,
  mode: FirmwareServerMode,
): Promise<void> {
  const response = await fetch(`${origin}/mode/${mode}`, {method: 'POST'});
  if (!response.ok) {
    throw new Error(`Setting mode ${mode} returned status ${response.status}`);
  }
}
