export type DisplayFormat = {
  distanceUnit: 'mile' | 'kilometer';
  temperatureUnit: 'fahrenheit' | 'celsius';
  hourCycle: '12' | '24';
};
