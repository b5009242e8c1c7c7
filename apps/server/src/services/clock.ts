/** The source of all business time. SQL `now()` and `new Date()` are never used for it. */
export interface Clock {
  now(): Date;
}
