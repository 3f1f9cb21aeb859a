export interface Clock {
  getEpochMs(): number;
  /** Never decreases, and is unaffected by changes of the system time. */
  getMonotonicMs(): number;
}
