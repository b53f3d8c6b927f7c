import { baseApi } from '../api/base-api';
import { createDataUri } from '../utils/bytes';

async function readDataUri(response: Response): Promise<unknown> {
  return response.ok
    ? createDataUri('image/jpeg', await response.arrayBuffer())
    : response.json();
}

/** An `Image` with a URL would leave the screenshot in the system's disk cache. */
export const { useGetScreenshotQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getScreenshot: build.query<string, string>({
      query: imageRef => ({ url: imageRef, responseHandler: readDataUri }),
      keepUnusedDataFor: 20,
    }),
  }),
});
