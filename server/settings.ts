import {z} from 'zod';
import {email} from '../core/api/common';
import {StartError} from './startError';

const commaSeparated = z.string().transform(list =>
  list
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

const port = z.coerce.number().int().min(0).max(65_535);

/** Each description finishes the sentence "Set NAME to …". */
const variables = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe(
      'the PostgreSQL database, such as postgres://user:password@localhost:5432/sweepline',
    ),
  SMTP_URL: z
    .url({protocol: /^smtps?$/})
    .describe('the mail server, such as smtp://mail.example.org:587'),
  MAIL_FROM: z
    .string()
    .includes('@')
    .describe('the sender of mail, such as race@example.org'),
  ORGANISER_EMAILS: commaSeparated
    .pipe(z.array(email).min(1))
    .describe("the first organisers' e-mail addresses, separated by commas"),
  PUBLIC_URL: z
    .url({protocol: /^https?$/})
    .describe(
      'the address at which people reach this server, such as https://track.example.org',
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000).describe('a number from 0 to 65535'),
  UPLOAD_PORT: port.optional().describe('a number from 0 to 65535'),
  TRUSTED_PROXIES: commaSeparated
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([])
    .describe("the reverse proxies' addresses or ranges, separated by commas"),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/(\{s\}\.)?[\w.:-]+\//)
    .optional()
    .describe(
      'a tile address, such as https://tiles.example.org/{z}/{x}/{y}.png',
    ),
  MAP_ATTRIBUTION: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
});

type Variable = keyof typeof variables.shape;

export type Settings = {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  organiserEmails: string[];
  /** With no slash at its end. */
  publicUrl: string;
  host: string;
  port: number;
  uploadPort: number | null;
  trustedProxies: string[];
  mapTileUrl: string | null;
  mapAttribution: string | null;
  logLevel: string;
};

export const readSettings = (
  environment: Record<string, string | undefined>,
): Settings => {
  const {data, error} = variables.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value?.trim()),
    ),
  );
  if (error) {
    const names = new Set(error.issues.map(({path}) => path[0] as Variable));
    throw new StartError(
      [...names]
        .map(name => `Set ${name} to ${variables.shape[name].description}.`)
        .join('\n'),
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    organiserEmails: data.ORGANISER_EMAILS,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    host: data.HOST,
    port: data.PORT,
    uploadPort: data.UPLOAD_PORT ?? null,
    trustedProxies: data.TRUSTED_PROXIES,
    mapTileUrl: data.MAP_TILE_URL ?? null,
    mapAttribution: data.MAP_ATTRIBUTION ?? null,
    logLevel: data.LOG_LEVEL,
  };
};
