import { AxiosError } from 'axios';

/** Wraps the axios adapter `sendRequest`. Airplane mode fails new requests and drops late replies. */
export function createFakeHttpAdapter(store, sendRequest) {
  function assertOnline(config) {
    if (store.getState().isAirplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  return async config => {
    assertOnline(config);
    const response = await sendRequest(config);
    assertOnline(config);
    return response;
  };
}
