import type { RouteConfig } from '@asteasolutions/zod-to-openapi';

import { MAX_DESIGN_BYTES, MAX_DESIGN_COUNT, MAX_THUMBNAIL_BYTES, MAX_THUMBNAIL_SIDE_PX } from '../limits';
import { AUTHENTICATED_ERRORS, BINARY_CONTENT, describeError, describeJson, describeJsonBody } from './responses';
import { designSchema } from '../schemas/design';
import {
  designChangesSchema,
  designConflictSchema,
  designParamsSchema,
  designsQuerySchema,
  putDesignHeadersSchema,
  storedDesignSchema,
  thumbnailParamsSchema,
  thumbnailSchema,
} from '../schemas/sync';

const OTHER_OWNER_ERROR = describeError("notFound: the id is that of another user's design.");
const NO_DESIGN_ERROR = describeError("notFound: the design is unknown, deleted or another user's.");

export const designOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/designs',
    operationId: 'listDesigns',
    summary: "List the user's designs, or those that changed after a cursor",
    description:
      "Without since, every design and tombstone. With it, those changed afterwards, the caller's own changes " +
      'included. A thumbnail upload counts as a change, though it leaves version as it is.',
    request: { query: designsQuerySchema },
    responses: { 200: describeJson('The changes and the next cursor.', designChangesSchema), ...AUTHENTICATED_ERRORS },
  },
  {
    method: 'get',
    path: '/designs/{id}',
    operationId: 'getDesign',
    summary: 'Read one design',
    request: { params: designParamsSchema },
    responses: { 200: describeJson('The design.', storedDesignSchema), 404: NO_DESIGN_ERROR, ...AUTHENTICATED_ERRORS },
  },
  {
    method: 'put',
    path: '/designs/{id}',
    operationId: 'putDesign',
    summary: 'Create or replace a design',
    description:
      'version is the last version that the server gave this phone, or 0. An accepted design is stored as ' +
      'version + 1, also when a restore from a backup has left the server with a lower version or no copy. ' +
      'A retry with the same Idempotency-Key and body gets 200 with the version that the first attempt was given, ' +
      'even if another phone has saved since. Ids must be unique within each list. Each wallId, roomId, floor and ' +
      'street edge index must exist in the design, and each floor needs one footprint. Unknown properties are dropped.',
    request: { params: designParamsSchema, headers: putDesignHeadersSchema, body: describeJsonBody(designSchema) },
    responses: {
      200: describeJson('The stored design.', storedDesignSchema),
      400: describeError('invalidRequest: field names the value at fault.'),
      404: OTHER_OWNER_ERROR,
      409: describeJson(
        'versionConflict: the server holds edits that the sender has not seen; resend with design.version to ' +
          'replace them. designDeleted: the id can never be saved again; save a copy under a new id.',
        designConflictSchema,
      ),
      413: describeError(`payloadTooLarge: the body exceeds ${MAX_DESIGN_BYTES} bytes.`),
      422: describeError(
        `designLimitReached: the user already has ${MAX_DESIGN_COUNT} designs. ` +
          'idempotencyKeyReused: the key was accepted earlier with a different body.',
      ),
      ...AUTHENTICATED_ERRORS,
    },
  },
  {
    method: 'delete',
    path: '/designs/{id}',
    operationId: 'deleteDesign',
    summary: 'Delete a design, whatever its version',
    description:
      'Safe to repeat. The content and thumbnail are purged after 30 days, and a tombstone stays. An unknown id ' +
      'also gets a tombstone, so that a delayed first PUT cannot create the design afterwards.',
    request: { params: designParamsSchema },
    responses: { 204: { description: 'The design is deleted.' }, 404: OTHER_OWNER_ERROR, ...AUTHENTICATED_ERRORS },
  },
  {
    method: 'put',
    path: '/designs/{id}/thumbnail',
    operationId: 'putThumbnail',
    summary: "Replace a design's thumbnail. The body is the raw PNG, and version does not change",
    request: { params: designParamsSchema, body: { required: true, content: { 'image/png': BINARY_CONTENT } } },
    responses: {
      200: describeJson('The key of the stored image.', thumbnailSchema),
      400: describeError(`invalidImage: not a complete PNG, or a side exceeds ${MAX_THUMBNAIL_SIDE_PX} pixels.`),
      404: NO_DESIGN_ERROR,
      413: describeError(`payloadTooLarge: the body exceeds ${MAX_THUMBNAIL_BYTES} bytes.`),
      415: describeError('unsupportedMediaType: Content-Type is not image/png.'),
      ...AUTHENTICATED_ERRORS,
    },
  },
  {
    method: 'get',
    path: '/media/thumbnails/{id}/{fileName}',
    operationId: 'getThumbnail',
    summary: 'Read a thumbnail. The path is /media/ followed by thumbnailKey',
    request: { params: thumbnailParamsSchema },
    responses: {
      200: { description: 'The image. It never changes under this key.', content: { 'image/png': BINARY_CONTENT } },
      404: describeError("notFound: the key is unknown, replaced or another user's."),
      ...AUTHENTICATED_ERRORS,
    },
  },
];
