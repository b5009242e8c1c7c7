import { type Compilable, type CompiledQuery, type Expression, type QueryResult, sql } from 'kysely';
import type { Database } from './schema';

/** A value, or the placeholder that stands for it while a query is compiled. */
export type Parameter<Value> = Value | Expression<Value>;
export type ParameterSet<Values> = {
  [Name in keyof Values]: Values[Name] | Expression<Exclude<Values[Name], undefined>>;
};

type QueryFactory<Values, Row> = (db: Database, ...parameterSets: ParameterSet<Values>[]) => Compilable<Row>;
type ValueBinder<Values, Row> = (valueSets: Values[]) => CompiledQuery<Row>;

/** Each method takes one set of values. A multi-row insert takes one set for each row. */
interface PrecompiledQuery<Values, Row> {
  execute: (db: Database, ...valueSets: Values[]) => Promise<Row[]>;
  executeTakeFirst: (db: Database, values: Values) => Promise<Row | undefined>;
  executeCountRows: (db: Database, values: Values) => Promise<number>;
}

function listDefinedNames<Values>(values: Values): (keyof Values & string)[] {
  const names: (keyof Values & string)[] = [];
  for (const name in values) if (values[name] !== undefined) names.push(name);
  return names;
}

function compileQuery<Values, Row>(
  db: Database,
  buildQuery: QueryFactory<Values, Row>,
  exampleSets: Values[],
): ValueBinder<Values, Row> {
  const sourceByPlaceholder = new Map<unknown, { setIndex: number; name: keyof Values }>();
  const parameterSets = exampleSets.map((example, setIndex) => {
    const parameters: ParameterSet<Values> = { ...example };
    for (const name of listDefinedNames(example)) {
      const placeholder = Symbol(name);
      sourceByPlaceholder.set(placeholder, { setIndex, name });
      parameters[name] = sql<never>`${placeholder}`;
    }
    return parameters;
  });

  const query = buildQuery(db, ...parameterSets).compile();
  return (valueSets) => ({
    ...query,
    parameters: query.parameters.map((parameter) => {
      const source = sourceByPlaceholder.get(parameter);
      return source === undefined ? parameter : valueSets[source.setIndex]?.[source.name];
    }),
  });
}

/**
 * Defines a frequent query, which Kysely then compiles once instead of on every call. `buildQuery` runs once for
 * each combination of defined value names. It receives placeholders, so it must not inspect a parameter's value.
 */
export function precompileQuery<Values, Row>(
  buildQuery: QueryFactory<Values, Row>,
): PrecompiledQuery<Values, Row> {
  const binderByNames = new Map<string, ValueBinder<Values, Row>>();

  function runQuery(db: Database, valueSets: Values[]): Promise<QueryResult<Row>> {
    const names = valueSets.map(listDefinedNames).join(';');
    let bindValues = binderByNames.get(names);
    if (bindValues === undefined) {
      bindValues = compileQuery(db, buildQuery, valueSets);
      binderByNames.set(names, bindValues);
    }
    return db.executeQuery(bindValues(valueSets));
  }

  return {
    execute: async (db, ...valueSets) => (await runQuery(db, valueSets)).rows,
    executeTakeFirst: async (db, values) => (await runQuery(db, [values])).rows[0],
    executeCountRows: async (db, values) => Number((await runQuery(db, [values])).numAffectedRows),
  };
}
