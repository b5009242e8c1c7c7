import {
  type Fare,
  type FareInput,
  type FareListQuery,
  idSchema,
  type Page,
  type SegmentFareInput,
} from '@bus/contract';
import { sql } from 'kysely';
import { rejectDuplicate } from '../../db/errors';
import { createId } from '../../db/ids';
import { containsText, createPage, decodeCursor } from '../../db/paging';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

export function selectFares(db: Database, companyId: string) {
  return db
    .selectFrom('fare')
    .select(['id', 'routeId', 'fromStopId', 'toStopId', 'layoutId', 'amountCents'])
    .where('companyId', '=', companyId);
}

export function getFare(db: Database, companyId: string, fareId: string): Promise<Fare> {
  return selectFares(db, companyId)
    .where('id', '=', fareId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Fare', fareId));
}

/** `filter.query` matches the name of either stop. */
export async function listFares(db: Database, companyId: string, filter: FareListQuery): Promise<Page<Fare>> {
  let query = selectFares(db, companyId)
    .orderBy('id')
    .limit(filter.limit + 1);
  if (filter.routeId !== undefined) query = query.where('routeId', '=', filter.routeId);
  if (filter.cursor !== undefined) query = query.where('id', '>', decodeCursor(filter.cursor, idSchema));
  if (filter.query !== '') {
    const stopIds = db
      .selectFrom('stop')
      .select('stop.id')
      .where('stop.companyId', '=', companyId)
      .where(containsText('stop.name', filter.query));
    query = query.where((eb) => eb.or([eb('fromStopId', 'in', stopIds), eb('toStopId', 'in', stopIds)]));
  }
  return createPage(await query.execute(), filter.limit, (fare) => fare.id);
}

export async function insertFare(db: Database, companyId: string, input: FareInput): Promise<Fare> {
  const fare = { ...input, id: createId(), companyId, layoutId: input.layoutId ?? null };
  await rejectDuplicate('toStopId', db.insertInto('fare').values(fare).execute());
  return fare;
}

export async function updateFare(db: Database, { id, ...fields }: Fare): Promise<void> {
  await rejectDuplicate('toStopId', db.updateTable('fare').set(fields).where('id', '=', id).execute());
}

/** Sets each segment's fare, or deletes it if `amountCents` is null. */
export async function writeRouteFares(
  db: Database,
  companyId: string,
  routeId: string,
  fares: SegmentFareInput[],
): Promise<void> {
  await sql`
    merge into fare
    using unnest(
      ${fares.map(() => createId())}::uuid[],
      ${fares.map((fare) => fare.fromStopId)}::uuid[],
      ${fares.map((fare) => fare.toStopId)}::uuid[],
      ${fares.map((fare) => fare.layoutId)}::uuid[],
      ${fares.map((fare) => fare.amountCents)}::bigint[]
    ) as input (id, from_stop_id, to_stop_id, layout_id, amount_cents)
    on fare.route_id = ${routeId}
      and fare.from_stop_id = input.from_stop_id
      and fare.to_stop_id = input.to_stop_id
      and fare.layout_id is not distinct from input.layout_id
    when matched and input.amount_cents is null then delete
    when matched then update set amount_cents = input.amount_cents
    when not matched and input.amount_cents is not null then
      insert (id, company_id, route_id, from_stop_id, to_stop_id, layout_id, amount_cents)
      values (input.id, ${companyId}, ${routeId}, input.from_stop_id, input.to_stop_id, input.layout_id,
        input.amount_cents)
  `.execute(db);
}

/** A ticket stores its own price, so no history refers to a fare. */
export async function deleteFare(db: Database, companyId: string, fareId: string): Promise<void> {
  await db
    .deleteFrom('fare')
    .where('companyId', '=', companyId)
    .where('id', '=', fareId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Fare', fareId));
}

export async function deleteRouteFares(db: Database, routeId: string): Promise<void> {
  await db.deleteFrom('fare').where('routeId', '=', routeId).execute();
}

/** Deletes the fares whose two stops are no longer on the route in that order. */
export async function deleteFaresOutsideRoute(db: Database, routeId: string): Promise<void> {
  await db
    .deleteFrom('fare')
    .where('routeId', '=', routeId)
    .where((eb) => {
      const segment = eb
        .selectFrom('routeStop as fromStop')
        .innerJoin('routeStop as toStop', 'toStop.routeId', 'fromStop.routeId')
        .select('fromStop.stopId')
        .where('fromStop.routeId', '=', routeId)
        .whereRef('fromStop.stopId', '=', 'fare.fromStopId')
        .whereRef('toStop.stopId', '=', 'fare.toStopId')
        .whereRef('fromStop.stopIndex', '<', 'toStop.stopIndex');
      return eb.not(eb.exists(segment));
    })
    .execute();
}
