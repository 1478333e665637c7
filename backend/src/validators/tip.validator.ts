import {
  GEOHASH6_PATTERN,
  TIP_CATEGORIES,
  TIP_TEXT_LENGTH_RANGE,
  validateTipText,
  type NewTipRequest,
  type TipCategory,
  type TipTextError,
} from '@fivetill/contract';
import Joi from 'joi';

import { InvalidRequestError } from '../errors/api.error';

type TipListQuery = { geohash6: string; category: TipCategory | null };

// Joi's guid() also accepts braces and other spellings, each of which would hash differently.
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const TEXT_MESSAGES: Record<TipTextError, string> = {
  blank: 'text must not be blank',
  invalid_character: 'text must not contain NUL or a lone surrogate',
  too_short: `text must have at least ${TIP_TEXT_LENGTH_RANGE.min} code points`,
  too_long: `text must have at most ${TIP_TEXT_LENGTH_RANGE.max} code points`,
};

const tipIdSchema = Joi.string()
  .lowercase()
  .pattern(UUID_PATTERN)
  .message('id must be a UUID')
  .label('id');
const geohash6Schema = Joi.string()
  .pattern(GEOHASH6_PATTERN)
  .message('geohash6 must be a lowercase geohash of 6 characters');
const categorySchema = Joi.string().valid(...TIP_CATEGORIES);
const textSchema = Joi.string()
  .custom((text: string, helpers) => {
    const error = validateTipText(text);
    return error ? helpers.error(error) : text;
  })
  .messages(TEXT_MESSAGES);

const tipListQuerySchema = Joi.object<TipListQuery>({
  geohash6: geohash6Schema.required(),
  category: categorySchema.empty('').default(null),
}).unknown();

const newTipSchema = Joi.object<NewTipRequest>({
  id: tipIdSchema,
  geohash6: geohash6Schema.required(),
  lat: Joi.number().strict().min(-90).max(90).required(),
  lng: Joi.number().strict().min(-180).max(180).required(),
  category: categorySchema.required(),
  text: textSchema.required(),
})
  .required()
  .label('body');

export function parseTipListQuery(query: unknown): TipListQuery {
  return parseInput(tipListQuerySchema, query);
}

export function parseNewTip(body: unknown): NewTipRequest {
  return parseInput(newTipSchema, body);
}

export function parseTipId(tipId: unknown): string {
  return parseInput(tipIdSchema.required(), tipId);
}

function parseInput<Value>(schema: Joi.AnySchema<Value>, input: unknown): Value {
  const { error, value } = schema.validate(input, { errors: { wrap: { label: false } } });
  if (error)
    throw new InvalidRequestError(error.details[0]?.context?.label ?? 'body', error.message);
  return value;
}
