import type { DisplayFormat } from './displayFormat';

export const MISSING_VALUE_TEXT = '—';

const KILOMETERS_PER_MILE = 1.609344;

/** Converts kilometers to the display unit, or km/h to the display unit per hour. */
export function convertKilometers(kilometers: number, format: DisplayFormat): number {
  return format.distanceUnit === 'mile' ? kilometers / KILOMETERS_PER_MILE : kilometers;
}

export function getSpeedUnitLabel(format: DisplayFormat): string {
  return format.distanceUnit === 'mile' ? 'mph' : 'km/h';
}

export function formatSpeedValue(speedKph: number, format: DisplayFormat): string {
  return String(Math.round(convertKilometers(speedKph, format)));
}

/** One decimal below 100 units, else whole units with thousands separators. */
export function formatDistance(distanceKm: number, format: DisplayFormat): string {
  const distance = convertKilometers(distanceKm, format);
  const valueText = distance < 100 ? distance.toFixed(1) : formatInteger(distance);
  return `${valueText} ${format.distanceUnit === 'mile' ? 'mi' : 'km'}`;
}

export function formatTemperature(temperatureC: number, format: DisplayFormat): string {
  return format.temperatureUnit === 'fahrenheit'
    ? `${Math.round(temperatureC * 1.8 + 32)}°F`
    : `${Math.round(temperatureC)}°C`;
}

/** Decimal units, as the storage settings of iOS and Android use. */
export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes >= 999.5e6) return `${(sizeBytes / 1e9).toFixed(1)} GB`;
  if (sizeBytes >= 9.95e6) return `${Math.round(sizeBytes / 1e6)} MB`;
  if (sizeBytes >= 999e3) return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(sizeBytes / 1e3)} KB`;
}

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 event" or "2 events". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
