import { anonymousClient, readBody } from '../../api-client';

/** Lists `path` and every field below it. The first item stands for an array's items. */
function listFields(path, { anyOf = [], ...commonSchema }) {
  const schema = { ...commonSchema, ...anyOf[0] };
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { path, schema },
    ...children.flatMap(([key, childSchema]) => listFields([...path, key], childSchema)),
  ];
}

function listOperationFields({ parameters = [], requestBody }) {
  const parameterFields = parameters
    .filter((parameter) => parameter.in !== 'header')
    .flatMap((parameter) =>
      listFields([parameter.in === 'path' ? 'params' : 'query', parameter.name], parameter.schema),
    );
  const bodyFields = requestBody ? listFields(['body'], requestBody.content['application/json'].schema) : [];
  return [...parameterFields, ...bodyFields];
}

/** Maps the name of each endpoint in /openapi.json to its fields. A field's `path` is like `['body', 'stops', 0]`. */
export async function fetchFieldsByEndpoint() {
  const { paths } = await readBody(anonymousClient.get('/openapi.json'));
  const fieldsByEndpoint = new Map();
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      fieldsByEndpoint.set(`${method.toUpperCase()} ${path}`, listOperationFields(operation));
    }
  }
  return fieldsByEndpoint;
}

export function getField(request, path) {
  return path.reduce((parent, key) => parent?.[key], request);
}

/** Returns a copy of `parent` that has `value` at `path`. */
export function replaceField(parent, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(parent ?? [])] : { ...parent };
  copy[key] = replaceField(copy[key], remainingPath, value);
  return copy;
}
