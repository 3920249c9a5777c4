import {version} from '../../package.json';
import type {BuildConfig} from '../system';

export interface YandexSettings {
  apiKey: string;
  hasSatellite: boolean;
}

// The bundler inlines each `process.env.EXPO_PUBLIC_*` expression, so the names must be written out.

export function readBuildConfig(): BuildConfig {
  return {
    appVersion: version,
    firmwareUrlTemplate: process.env.EXPO_PUBLIC_FIRMWARE_URL_TEMPLATE || null,
  };
}

/** Null in a build without an API key. */
export function readYandexSettings(): YandexSettings | null {
  const apiKey = process.env.EXPO_PUBLIC_YANDEX_MAPKIT_API_KEY;
  const hasSatellite =
    process.env.EXPO_PUBLIC_YANDEX_SATELLITE_APPROVED === 'true';
  return apiKey ? {apiKey, hasSatellite} : null;
}
