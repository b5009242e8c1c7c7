import type { RecordInUseDetails, BlockingRecord } from '@bus/contract';
import { AppError } from '../../errors';

const MAX_REPORTED_RECORD_COUNT = 5;

/** The limit of a query for `assertNotInUse`. The extra row only shows that more records exist. */
export const REFERENCE_QUERY_LIMIT = MAX_REPORTED_RECORD_COUNT + 1;

/** Throws RECORD_IN_USE unless `references` is empty. `subject` names the record, such as `Stop (<id>)`. */
export function assertNotInUse(
  subject: string,
  references: BlockingRecord[],
  reason: RecordInUseDetails['reason'] = 'referenced',
): void {
  if (references.length === 0) return;
  const records = references.slice(0, MAX_REPORTED_RECORD_COUNT);
  const details: RecordInUseDetails = { reason, records, hasMoreRecords: references.length > records.length };
  const cause = reason === 'referenced' ? 'is used by' : 'cannot change because seats are taken on';
  const recordList = records.map((record) => `${record.type} (${record.id})`).join(', ');
  throw new AppError('RECORD_IN_USE', `${subject} ${cause} ${recordList}`, details);
}
