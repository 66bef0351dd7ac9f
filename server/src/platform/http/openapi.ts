import { ERROR_STATUS } from '@nahar/shared/api/errors';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { ServerModule } from '../server-module';
import { API_PREFIX } from './register-routes';
import { allowAnyone, defineRoute, type Route } from './route';

const PATH_PARAMETER = /:(\w+)/g;

const ERROR_SCHEMA = {
  type: 'object',
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { enum: Object.keys(ERROR_STATUS) },
        message: { type: 'string' },
        details: { type: 'object' },
      },
    },
  },
};

const UPLOAD_SCHEMA = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

function describeParameters(route: Route) {
  const pathParameters = [...route.path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = route.query ? convertSchema(route.query) : {};
  const queryParameters = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...pathParameters, ...queryParameters];
}

function describeRequestBody(route: Route) {
  if (route.multipart) return { content: { 'multipart/form-data': { schema: UPLOAD_SCHEMA } } };
  return route.body && { content: { 'application/json': { schema: convertSchema(route.body) } } };
}

function describeOperation(route: Route, tag: string) {
  return {
    tags: [tag],
    summary: route.summary,
    description: `Access: ${route.access.name}`,
    security: route.access.name === allowAnyone.name ? [] : [{ bearerToken: [] }],
    parameters: describeParameters(route),
    requestBody: describeRequestBody(route),
    responses: { 200: { description: 'Success' }, default: { $ref: '#/components/responses/Error' } },
  };
}

function createOpenApiDocument(modules: ServerModule[]) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const { name, routes } of modules) {
    for (const route of routes) {
      const path = API_PREFIX + route.path.replace(PATH_PARAMETER, '{$1}');
      paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeOperation(route, name) };
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Nahar API', version: '1' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'Error', content: { 'application/json': { schema: ERROR_SCHEMA } } },
      },
    },
  };
}

export function createOpenApiRoute(modules: ServerModule[]): Route {
  let document: object | undefined;
  return defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Describe the API',
    access: allowAnyone,
    handle: async () => (document ??= createOpenApiDocument(modules)),
  });
}
