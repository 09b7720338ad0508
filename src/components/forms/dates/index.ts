export { default as DateField } from './DateField';
export { default as DatePickerDialog } from './DatePickerDialog';
export { default as DateRangePickerDialog } from './DateRangePickerDialog';
export { default as DateStepper } from './DateStepper';
export { default as TimeField } from './TimeField';
