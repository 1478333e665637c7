import {
  GEOHASH6_PATTERN,
  HIDDEN_TIP_REPORT_COUNT,
  MAX_NEARBY_TIP_COUNT,
  NEARBY_TIP_RADIUS_M,
  TIP_CATEGORIES,
  TIP_TEXT_LENGTH_RANGE,
} from '@fivetill/contract';
import type { JsonObject } from 'swagger-ui-express';

const NEW_TIP_PROPERTIES = {
  id: { type: 'string', format: 'uuid' },
  geohash6: { type: 'string', pattern: GEOHASH6_PATTERN.source, example: 'u09tun' },
  lat: { type: 'number', minimum: -90, maximum: 90, example: 48.858 },
  lng: { type: 'number', minimum: -180, maximum: 180, example: 2.294 },
  category: { type: 'string', enum: TIP_CATEGORIES },
  text: {
    type: 'string',
    minLength: TIP_TEXT_LENGTH_RANGE.min,
    maxLength: TIP_TEXT_LENGTH_RANGE.max,
    example: 'Free after 19:00 on weekdays.',
  },
};

const TIP_PROPERTIES = {
  ...NEW_TIP_PROPERTIES,
  createdAt: { type: 'string', format: 'date-time', description: 'Truncated to the hour.' },
  reports: { type: 'integer' },
  authorHash: { type: 'string', description: 'SHA-256 of the token followed by the tip id.' },
};

const TIP_SCHEMA = { $ref: '#/components/schemas/Tip' };
const TIP_ID_PARAMETER = { name: 'id', in: 'path', required: true, schema: NEW_TIP_PROPERTIES.id };
const BEARER_SECURITY = [{ bearerToken: [] }];

const ERROR_DESCRIPTIONS = {
  400: 'The input named by `field` is invalid.',
  401: 'The token is missing or unknown.',
  403: 'The tip belongs to another token.',
  404: 'The tip does not exist.',
  409: 'The id belongs to a tip of another token.',
  413: 'The body is larger than 8 kB.',
  429: 'The rate limit is exceeded. `Retry-After` gives the delay in seconds.',
  503: 'The database is unavailable.',
};

function describeBody(description: string, schema: JsonObject): JsonObject {
  return { description, content: { 'application/json': { schema } } };
}

function describeErrors(...statuses: (keyof typeof ERROR_DESCRIPTIONS)[]): JsonObject {
  const schema = { $ref: '#/components/schemas/Error' };
  return Object.fromEntries(
    statuses.map((status) => [status, describeBody(ERROR_DESCRIPTIONS[status], schema)]),
  );
}

export const OPENAPI_DOCUMENT: JsonObject = {
  openapi: '3.0.3',
  info: { title: 'Fivetill community tips', version: '1.0.0' },
  paths: {
    '/auth/anonymous': {
      post: {
        summary: 'Issue an anonymous token',
        responses: {
          200: describeBody('A new token.', {
            type: 'object',
            required: ['token'],
            properties: { token: { type: 'string' } },
          }),
          ...describeErrors(429, 503),
        },
      },
    },
    '/tips': {
      get: {
        summary: 'List the tips near a geohash cell',
        description: `Searches within ${NEARBY_TIP_RADIUS_M} m plus the cell's half-diagonal of its center.`,
        parameters: [
          { name: 'geohash6', in: 'query', required: true, schema: NEW_TIP_PROPERTIES.geohash6 },
          {
            name: 'category',
            in: 'query',
            description: 'Empty or absent means all categories.',
            allowEmptyValue: true,
            schema: NEW_TIP_PROPERTIES.category,
          },
        ],
        responses: {
          200: describeBody('The tips, nearest first.', {
            type: 'array',
            maxItems: MAX_NEARBY_TIP_COUNT,
            items: TIP_SCHEMA,
          }),
          ...describeErrors(400, 503),
        },
      },
      post: {
        summary: 'Post a tip',
        description: 'A retry with the same id and token returns the stored tip.',
        security: BEARER_SECURITY,
        requestBody: {
          required: true,
          ...describeBody('The server rounds lat and lng and derives geohash6 from them.', {
            $ref: '#/components/schemas/NewTip',
          }),
        },
        responses: {
          201: describeBody('The stored tip.', TIP_SCHEMA),
          ...describeErrors(400, 401, 409, 413, 429, 503),
        },
      },
    },
    '/tips/{id}': {
      delete: {
        summary: 'Delete a tip as its author',
        security: BEARER_SECURITY,
        parameters: [TIP_ID_PARAMETER],
        responses: {
          204: { description: 'The tip no longer exists.' },
          ...describeErrors(400, 401, 403, 503),
        },
      },
    },
    '/tips/{id}/report': {
      post: {
        summary: 'Report a tip',
        description: `Reports from ${HIDDEN_TIP_REPORT_COUNT} different tokens hide a tip.`,
        security: BEARER_SECURITY,
        parameters: [TIP_ID_PARAMETER],
        responses: {
          204: { description: 'The report is stored.' },
          ...describeErrors(400, 401, 404, 429, 503),
        },
      },
    },
    '/health': {
      get: {
        summary: 'Check the database connections',
        responses: {
          200: describeBody('The databases respond.', {
            type: 'object',
            properties: { status: { type: 'string', enum: ['ok'] } },
          }),
          ...describeErrors(503),
        },
      },
    },
  },
  components: {
    securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    schemas: {
      NewTip: {
        type: 'object',
        required: ['geohash6', 'lat', 'lng', 'category', 'text'],
        properties: NEW_TIP_PROPERTIES,
        additionalProperties: false,
      },
      Tip: { type: 'object', required: Object.keys(TIP_PROPERTIES), properties: TIP_PROPERTIES },
      Error: {
        type: 'object',
        required: ['code', 'message'],
        properties: {
          code: { type: 'string' },
          message: { type: 'string' },
          field: { type: 'string' },
        },
      },
    },
  },
};
