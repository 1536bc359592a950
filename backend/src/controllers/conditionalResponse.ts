import type { Request, Response } from 'express';

import { computeSha256 } from '../services/hash';

export interface TaggedJson {
  body: Buffer;
  hash: string;
}

export function createTaggedJson(value: unknown): TaggedJson {
  const body = Buffer.from(JSON.stringify(value));
  return { body, hash: computeSha256(body) };
}

/** Keeps "no-store": the app stores its own copy, and a phone's HTTP cache would outlive a deleted account. */
export function sendUnlessCurrent(request: Request, response: Response, { body, hash }: TaggedJson): void {
  response.set('ETag', `W/"${hash}"`);
  // Express's request.fresh is false under "Cache-Control: no-cache", which fetch adds to each conditional request.
  if (request.get('If-None-Match')?.includes(hash)) response.status(304).end();
  else response.type('json').send(body);
}
