import type { DisplayFormat } from '../format/displayFormat';

export type ScaleBar = { label: string; width: number };

const UNITS = {
  kilometer: { short: { label: 'm', meters: 1 }, long: { label: 'km', meters: 1000 } },
  mile: { short: { label: 'ft', meters: 0.3048 }, long: { label: 'mi', meters: 1609.344 } },
};

/** Returns the longest round distance that is at most `maxWidth` pixels wide. */
export function computeScaleBar(metersPerPixel: number, maxWidth: number, format: DisplayFormat): ScaleBar {
  const maxMeters = metersPerPixel * maxWidth;
  const { short, long } = UNITS[format.distanceUnit];
  const unit = maxMeters >= long.meters ? long : short;
  const maxLength = maxMeters / unit.meters;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1) * magnitude;
  return { label: `${length} ${unit.label}`, width: (length * unit.meters) / metersPerPixel };
}
