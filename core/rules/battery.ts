const LOW_BATTERY_PERCENT = 20;

export const isLowBattery = (percent: number | null | undefined): boolean =>
  typeof percent === 'number' && percent < LOW_BATTERY_PERCENT;
