import { SECOND, toInstant } from '@debei/core/time';
import { REST_AFTER_FAILURE } from '@debei/core/weather/snapshot';
import { useState } from 'react';
import { useRefetchAt } from './useRefetchAt';

/** By then the server has stored what a slow source sent late. */
const FIRST_WAIT = 10 * SECOND;
/** Long enough for the server's timeout and the rest that follows it. */
const LATER_WAIT = REST_AFTER_FAILURE + 5 * SECOND;

export interface Repeatable {
  startedTimeStamp?: number;
  refetch: () => unknown;
}

/** Asks again for as long as a forecast is missing. */
export function useKeepTrying({ startedTimeStamp, refetch }: Repeatable, hasFailed: boolean): void {
  const failedAt = hasFailed ? startedTimeStamp : undefined;
  const [firstFailedAt, setFirstFailedAt] = useState(failedAt);
  if ((failedAt === undefined) !== (firstFailedAt === undefined)) setFirstFailedAt(failedAt);
  const wait = failedAt === firstFailedAt ? FIRST_WAIT : LATER_WAIT;
  useRefetchAt(failedAt === undefined ? null : toInstant(failedAt + wait), refetch);
}
