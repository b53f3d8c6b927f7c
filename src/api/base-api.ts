import { createAction } from '@reduxjs/toolkit';
import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import type {
  BaseQueryFn,
  FetchArgs,
  FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import type { Services } from '../services';
import type { ErrorBody } from './hub-error';

const REQUEST_TIMEOUT_MS = 15_000;

interface CredentialState {
  hub: { url: string };
  session: { token: string | null };
}

/** The hub no longer accepts the stored token. */
export const tokenRejected = createAction('api/tokenRejected');

function toErrorBody({ status, data }: FetchBaseQueryError): ErrorBody {
  const { code, message } = (data ?? {}) as Partial<ErrorBody>;
  return typeof code === 'string' && typeof message === 'string'
    ? { code, message }
    : // No reply, or a reply from a proxy whose hub is down.
      { code: 'hub_unreachable', message: `Request failed with ${status}` };
}

const queryHub: BaseQueryFn<string | FetchArgs, unknown, ErrorBody> = async (
  args,
  api,
  extraOptions,
) => {
  const getState = api.getState as () => CredentialState;
  const { services } = api.extra as { services: Services };
  const { hub, session } = getState();
  const result = await fetchBaseQuery({
    baseUrl: hub.url,
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn: request => services.network.fetch(request as Request),
    prepareHeaders: headers => {
      if (session.token !== null) {
        headers.set('Authorization', `Bearer ${session.token}`);
      }
    },
  })(args, api, extraOptions);

  // A late reply must not reach the state of another session or hub. An empty
  // one may: it confirms the request that ended the session.
  const isStale =
    getState().session.token !== session.token ||
    getState().hub.url !== hub.url;
  if (isStale && result.data !== null) {
    return {
      error: { code: 'session_changed', message: 'The session changed' },
    };
  }
  if (result.error === undefined) {
    return { data: result.data };
  }
  const error = toErrorBody(result.error);
  if (error.code === 'unauthorized') {
    api.dispatch(tokenRejected());
  }
  return { error };
};

/** `generated/endpoints.ts` injects the hub's routes into this API. */
export const baseApi = createApi({
  baseQuery: queryHub,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
