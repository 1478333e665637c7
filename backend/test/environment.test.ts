import { readFileSync } from 'node:fs';
import path from 'node:path';

import dotenv from 'dotenv';

import { parseEnvironment } from '../src/config/environment.config';

const DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/fivetill';

it('reads from the primary by default', () => {
  expect(parseEnvironment({ DATABASE_URL }).READ_DATABASE_URL).toBe(DATABASE_URL);
});

it('parses .env.example as the defaults', () => {
  const variables = dotenv.parse(readFileSync(path.join(__dirname, '../.env.example')));

  expect(parseEnvironment(variables)).toEqual(parseEnvironment({ DATABASE_URL }));
});

it('names an invalid variable', () => {
  expect(() => parseEnvironment({ DATABASE_URL, PORT: '70000' })).toThrow(
    'PORT must be a valid port',
  );
});

it('omits the value of an invalid DATABASE_URL from the error', () => {
  expect(() => parseEnvironment({ DATABASE_URL: 'user:password@host' })).toThrow(
    new Error('DATABASE_URL must be set to a URL like postgres://user@host:5432/database'),
  );
});
