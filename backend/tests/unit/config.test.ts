import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { parseConfig, serverConfigSchema } from '../../src/config';
import { openStorage } from '../../src/storage';
import { createStorageConfig } from '../support/files';

const EXAMPLE_SETTINGS = parseEnv(readFileSync(path.join(__dirname, '../../.env.example'), 'utf8'));

const parseSettings = (overrides = {}) => parseConfig(serverConfigSchema, { ...EXAMPLE_SETTINGS, ...overrides });

test('.env.example is a valid configuration', () => {
  expect(parseSettings()).toMatchObject({ PORT: 4000, TRUSTED_PROXY_COUNT: 0, LOG_LEVEL: 'info' });
});

test('names every missing setting at once', () => {
  expect(() => parseConfig(serverConfigSchema, {})).toThrow(
    'DATABASE_PATH is not set\nMEDIA_DIRECTORY is not set\nPORT is not set\nSMTP_URL is not set\nMAIL_FROM is not set',
  );
});

test('treats a blank setting as missing', () => {
  expect(() => parseSettings({ DATABASE_PATH: ' ' })).toThrow('DATABASE_PATH is not set');
});

test.each([
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['SMTP_URL', 'smtp.example.com'],
  ['SMTP_URL', 'https://example.com'],
  ['SMTP_URL', 'smtp://'],
  ['MAIL_FROM', 'Midmak'],
  ['HOST', 'http://localhost'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be`));
});

test('keeps the password of an invalid SMTP_URL out of the error', () => {
  expect(() => parseSettings({ SMTP_URL: 'imap://user:secret@example.com' })).toThrow(
    new Error('SMTP_URL must be an smtp:// or smtps:// URL'),
  );
});

test.each(['DATABASE_PATH', 'MEDIA_DIRECTORY'])('names %s when it is the path of a text file', (name) => {
  const config = createStorageConfig();
  writeFileSync(config[name], 'Neither a database nor a directory');
  expect(() => openStorage(config)).toThrow(new RegExp(`^${name} ".*" cannot be used`));
});
