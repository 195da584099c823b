export type DayMark = 'trainingDay' | 'personalRecordDay';

/** Keyed by `YYYY-MM-DD`. */
export type DayMarks = Readonly<Record<string, DayMark>>;

/** Inclusive `YYYY-MM-DD` bounds, with `startDate` <= `endDate`. */
export interface DateRange {
  startDate: string;
  endDate: string;
}
