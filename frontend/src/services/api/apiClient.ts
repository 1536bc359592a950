import { type AxiosResponse, create as createAxios } from 'axios';

import type { components } from '@/types/api.generated';
import type { Catalog, Design, Locale, ModelDesign, User } from '@/types/entities';

import { ApiError, convertAxiosError, hasErrorCode } from './apiError';

type Schemas = components['schemas'];
export type AccountUpdate = Schemas['AccountUpdate'];
export type DesignChanges = Schemas['DesignChanges'];
export type StoredDesign = Schemas['StoredDesign'];

export type PutDesignResult =
  | { readonly outcome: 'accepted' | 'conflict'; readonly design: StoredDesign }
  | { readonly outcome: 'deleted'; readonly deletedAt: string };

export interface TaggedResource<T> {
  readonly data: T;
  readonly etag: string | null;
}

export interface ApiClientOptions {
  readonly apiUrl: string;
  readonly token?: string;
  /** Aborting it rejects every open and later request with the code "canceled". */
  readonly signal?: AbortSignal;
  readonly onTokenRefused?: () => void;
}

const REQUEST_TIMEOUT_MS = 10_000;
/** The timeout covers the whole transfer, and a first download of every design or model can be a megabyte. */
const FULL_DOWNLOAD_TIMEOUT_MS = 60_000;

export function getAuthorizationHeaders(token: string) {
  return { Authorization: `Bearer ${token}` };
}

/** A captive portal answers any request with 200 and a web page, which must not count as the server's answer. */
function rejectWebPage(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.data !== '') throw new ApiError('unreachable');
  return response;
}

export function createApiClient({ apiUrl, token, signal, onTokenRefused }: ApiClientOptions) {
  const http = createAxios({
    baseURL: apiUrl,
    headers: token ? getAuthorizationHeaders(token) : {},
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(rejectWebPage, (axiosError: unknown) => {
    const error = convertAxiosError(axiosError);
    if (hasErrorCode(error, 'invalidToken')) onTokenRefused?.();
    throw error;
  });

  /** Returns null when the resource still has the entity tag `etag`. */
  async function getIfChanged<T>(path: string, etag: string | null): Promise<TaggedResource<T> | null> {
    const { status, data, headers } = await http.get<T>(path, {
      headers: { 'If-None-Match': etag },
      timeout: etag ? REQUEST_TIMEOUT_MS : FULL_DOWNLOAD_TIMEOUT_MS,
      validateStatus: (statusCode) => statusCode === 200 || statusCode === 304,
    });
    return status === 304 ? null : { data, etag: headers.etag ?? null };
  }

  return {
    async requestCode(email: string, locale: Locale): Promise<void> {
      await http.post('/auth/sign-in', { email, locale });
    },
    async verifyCode(email: string, code: string): Promise<Schemas['Session']> {
      return (await http.post<Schemas['Session']>('/auth/sign-in', { email, code })).data;
    },
    async signOut(): Promise<void> {
      await http.post('/auth/sign-out');
    },

    getAccount: (etag: string | null) => getIfChanged<User>('/account', etag),
    async updateAccount(update: AccountUpdate): Promise<User> {
      return (await http.patch<User>('/account', update)).data;
    },
    async deleteAccount(): Promise<void> {
      await http.delete('/account');
    },

    getCatalog: (etag: string | null) => getIfChanged<Catalog>('/catalogue', etag),
    getModels: (etag: string | null) => getIfChanged<readonly ModelDesign[]>('/models', etag),

    async listDesignChanges(cursor: string | null): Promise<DesignChanges> {
      const timeout = cursor ? REQUEST_TIMEOUT_MS : FULL_DOWNLOAD_TIMEOUT_MS;
      return (await http.get<DesignChanges>('/designs', { params: { since: cursor }, timeout })).data;
    },
    async putDesign(design: Design, idempotencyKey: string): Promise<PutDesignResult> {
      const { data } = await http.put<StoredDesign | Schemas['DesignConflict']>(`/designs/${design.id}`, design, {
        headers: { 'Idempotency-Key': idempotencyKey },
        validateStatus: (statusCode) => statusCode === 200 || statusCode === 409,
      });
      if (!('code' in data)) return { outcome: 'accepted', design: data };
      if (data.deletedAt) return { outcome: 'deleted', deletedAt: data.deletedAt };
      if (!data.design) throw new ApiError(data.code, 'design');
      return { outcome: 'conflict', design: data.design };
    },
    async deleteDesign(designId: string): Promise<void> {
      await http.delete(`/designs/${designId}`);
    },
    /** Returns the image's `thumbnailKey`. */
    async putThumbnail(designId: string, pngBytes: Uint8Array): Promise<string> {
      // axios sends the whole buffer behind a view, so the bytes are copied into a buffer of their own.
      const { data } = await http.put<Schemas['Thumbnail']>(
        `/designs/${designId}/thumbnail`,
        new Uint8Array(pngBytes),
        { headers: { 'Content-Type': 'image/png' } },
      );
      return data.thumbnailKey;
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
