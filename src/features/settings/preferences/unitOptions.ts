export const DISTANCE_OPTIONS = [
  { value: 'mile', label: 'mph' },
  { value: 'kilometer', label: 'km/h' },
] as const;

export const TEMPERATURE_LABELS = { fahrenheit: '°F', celsius: '°C' } as const;
