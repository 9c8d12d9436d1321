import { API_VERSION_HEADER } from '@nosenote/domain';
import { AxiosError } from 'axios';
import { nodeHttpAdapter } from './testApi';

// A route is a method and a path, such as 'POST /responses'. A fault is an axios adapter that is
// used in place of the real one.

/** Creates the transport from a fake device to the real API. It records requests and injects faults. */
export function createTestTransport() {
  const requests = [];
  let activeFaults = [];
  let replyBarrier = null;

  function dispatchRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    requests.push(route);
    const activeFault = activeFaults.find(entry => entry.route === route && entry.count > 0);
    if (!activeFault) return nodeHttpAdapter(config);
    activeFault.count -= 1;
    return activeFault.fault(config);
  }

  async function sendRequest(config) {
    const response = await dispatchRequest(config);
    await replyBarrier;
    return response;
  }

  return {
    requests,
    sendRequest,
    countRequests: route => requests.filter(request => request === route).length,
    /** Applies `fault` to the next `count` requests to `route`. */
    injectFault(route, fault, { count = Infinity } = {}) {
      activeFaults.push({ route, fault, count });
    },
    /** Runs the async function `operation`, and delivers no reply until it has finished. */
    holdRepliesDuring(operation) {
      replyBarrier = operation();
      return replyBarrier;
    },
    clearFaults() {
      activeFaults = [];
    },
  };
}

/** The API handles the request, but its reply never arrives. */
export async function dropReply(config) {
  await nodeHttpAdapter(config);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export async function failWithTimeout(config) {
  throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
}

/** Creates the fault of a proxy or a captive portal that answers in place of the API. */
export function replyAsProxy(status) {
  return async config => ({ config, status, headers: {}, data: '<html></html>' });
}

/** Creates a fault that answers with an API error, without reaching the API. */
export function replyWithApiError(status, code) {
  const headers = { [API_VERSION_HEADER]: '1' };
  return async config => ({ config, status, headers, data: { code, message: code } });
}

/** Creates the fault `holdReply`, which delays the API's reply until `releaseReply()`. */
export function createDeferredReply() {
  let resolveHeld;
  let resolveReleased;
  const heldPromise = new Promise(resolve => {
    resolveHeld = resolve;
  });

  async function holdReply(config) {
    const response = await nodeHttpAdapter(config);
    // The client repeats a request whose token had expired, and the repetition is the one to hold.
    if (response.status === 401) return response;
    await new Promise(resolve => {
      resolveReleased = resolve;
      config.signal?.addEventListener('abort', resolve);
      resolveHeld();
    });
    return response;
  }

  return { holdReply, waitUntilHeld: () => heldPromise, releaseReply: () => resolveReleased() };
}
