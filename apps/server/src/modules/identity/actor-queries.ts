import type { Actor } from '@bus/contract';
import type { InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/schema';
import { convertToUser, selectUsers } from './users';

export function selectActors(db: Database) {
  return selectUsers(db).select((eb) => [
    jsonObjectFrom(
      eb
        .selectFrom('company')
        .select(['id', 'code', 'name', 'currency', 'timezone', 'ticketFooter'])
        .whereRef('company.id', '=', 'appUser.companyId'),
    )
      .$notNull()
      .as('company'),
    jsonObjectFrom(
      eb
        .selectFrom('counter')
        .innerJoin('stop', 'stop.id', 'counter.stopId')
        .select(['counter.id', 'counter.name', 'counter.stopId', 'stop.name as stopName'])
        .whereRef('counter.id', '=', 'appUser.counterId'),
    ).as('counter'),
  ]);
}

type ActorRow = InferResult<ReturnType<typeof selectActors>>[number];

export function convertToActor({ company, counter, ...userRow }: ActorRow): Actor {
  return { user: convertToUser(userRow), company, counter };
}

export async function getActor(db: Database, userId: string): Promise<Actor> {
  return convertToActor(await selectActors(db).where('appUser.id', '=', userId).executeTakeFirstOrThrow());
}
