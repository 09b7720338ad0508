import { lazy } from 'react';

// Code that two lazy screens share is part of the console's first load, unless it is lazy itself.

export const Calendar = lazy(async () => ({ default: (await import('./paperDates')).Calendar }));

export const TimePicker = lazy(async () => ({
  default: (await import('./paperDates')).TimePicker,
}));
