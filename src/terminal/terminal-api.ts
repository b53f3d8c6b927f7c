import { baseApi } from '../api/base-api';
import type { ErrorBody } from '../api/hub-error';
import type { Schemas } from '../api/types';
import type { ThunkExtra } from '../store/types';

const terminalApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTerminals: build.query<Schemas['TerminalSession'][], string>({
      async queryFn(deviceId, { extra }) {
        try {
          const { socket } = extra as ThunkExtra;
          return {
            data: (await socket.request('term:list', { deviceId })).items,
          };
        } catch (error) {
          const { code, message } = error as ErrorBody;
          return { error: { code, message } };
        }
      },
    }),
  }),
});

export const { useListTerminalsQuery } = terminalApi;
