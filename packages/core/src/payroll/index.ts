export * from './adjust';
export {
  addAdvance,
  advanceFormSchema,
  type AdvanceFormValues,
  advanceFormValues,
  deleteAdvance,
} from './advances';
export * from './attendance';
export * from './employee-form';
export * from './employees';
export * from './finalise';
export * from './history';
export * from './pay';
export * from './review';
export { countDays, isWeeklyOff, overtimeOf } from './work-days';
