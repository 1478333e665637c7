import Joi from 'joi';
import type { LevelWithSilent } from 'pino';

export type Environment = {
  DATABASE_URL: string;
  READ_DATABASE_URL: string;
  PORT: number;
  HOST?: string;
  TRUSTED_PROXIES?: string;
  IP_HASH_SECRET?: string;
  LOG_LEVEL: LevelWithSilent;
};

// Joi's default message for a pattern includes the value, which here contains a password.
const DATABASE_URL_MESSAGE =
  '{#label} must be set to a URL like postgres://user@host:5432/database';
const databaseUrlSchema = Joi.string()
  .empty('')
  .pattern(/^postgres(ql)?:\/\//)
  .messages({ 'any.required': DATABASE_URL_MESSAGE, 'string.pattern.base': DATABASE_URL_MESSAGE });

const environmentSchema = Joi.object<Environment>({
  DATABASE_URL: databaseUrlSchema.required(),
  READ_DATABASE_URL: databaseUrlSchema.default(Joi.ref('DATABASE_URL')),
  PORT: Joi.number().empty('').port().default(3000),
  HOST: Joi.string().empty('').hostname(),
  TRUSTED_PROXIES: Joi.string().empty(''),
  IP_HASH_SECRET: Joi.string().empty('').min(32),
  LOG_LEVEL: Joi.string()
    .empty('')
    .valid('debug', 'info', 'warn', 'error', 'silent')
    .default('info'),
});

/** Throws an error with a one-line message if a variable is missing or invalid. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const { error, value } = environmentSchema.validate(
    { ...variables },
    { stripUnknown: true, errors: { wrap: { label: false } } },
  );
  if (error) throw new Error(error.message);
  return value;
}
