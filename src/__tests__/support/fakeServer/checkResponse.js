import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApiDocument from '../../../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(
  openApiDocument,
  'openapi',
);

/** Returns why the response breaks the OpenAPI file, or null when it does not. */
export const findSchemaViolation = (route, { status, data }) => {
  const [method, path] = route.split(' ');
  const responses =
    openApiDocument.paths[path]?.[method.toLowerCase()]?.responses;
  const statusKey = [status, `${String(status)[0]}XX`].find(
    key => responses?.[key],
  );
  if (!statusKey) {
    return `${route} has no ${status} response in openapi.json.`;
  }
  const schema = responses[statusKey].content?.['application/json']?.schema;
  if (!schema) {
    return null;
  }
  const pointer = [
    path,
    method.toLowerCase(),
    'responses',
    statusKey,
    'content',
    'application/json',
    'schema',
  ]
    .map(part => encodeURIComponent(String(part).replaceAll('/', '~1')))
    .join('/');
  const validate = ajv.getSchema(`openapi#/paths/${pointer}`);
  return validate(data) ? null : `${route}: ${ajv.errorsText(validate.errors)}`;
};

/** Returns the OpenAPI route of a request, such as 'GET /designs/{design_id}'. */
export const matchRoute = (method, url) => {
  const matches = Object.keys(openApiDocument.paths)
    .filter(path => openApiDocument.paths[path][method.toLowerCase()])
    .map(path => ({
      route: `${method} ${path}`,
      successStatus: Number(
        Object.keys(
          openApiDocument.paths[path][method.toLowerCase()].responses,
        )[0],
      ),
      values: url.match(`^${path.replace(/{\w+}/g, '([^/]+)')}$`)?.slice(1),
    }))
    .filter(match => match.values);
  // A literal path wins over one with parameters.
  return matches.sort((a, b) => a.values.length - b.values.length)[0];
};
