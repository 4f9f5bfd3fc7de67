/** Wraps `store` so that each call appends its `method`, `parameters` and `result` to `calls`. */
export function recordStorageCalls(store, calls) {
  async function callMethod(method, parameters) {
    const call = { method, parameters };
    calls.push(call);
    call.result = await store[method](...parameters);
    return call.result;
  }
  return Object.fromEntries(
    Object.keys(store).map((method) => [method, (...parameters) => callMethod(method, parameters)]),
  );
}

export const isReadCall = ({ method }) => method === 'getItem' || method === 'multiGet';

export const isWriteCall = ({ method }) => method === 'setItem' || method === 'multiRemove';

export const listKeys = (calls) => calls.flatMap(({ parameters }) => parameters[0]);
