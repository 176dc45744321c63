// Takes the place of the network under axios, so that the app's own client runs in every test.
const REPLY = Symbol('reply');
let routes = {};
let calls = [];

/** A reply with a status and headers. Any other value that a route gives is the body of a 200. */
export const reply = (status, data, headers = {}) => ({ [REPLY]: true, status, data, headers });

export const refusal = (status, code, message = code, fields) =>
  reply(status, { code, message, fields });

/** Routes that never get through, and that never answer. */
export const unreachable = () => Promise.reject(new Error('Network Error'));
export const silence = () => new Promise(() => {});

/** Adds routes such as `'GET /dashboard'`: a reply, or a function of `{ params, body, headers }`. */
export function stubApi(more) {
  routes = { ...routes, ...more };
}

export const callsTo = (route) => calls.filter((call) => call.route === route);

export function forgetStubs() {
  routes = {};
  calls = [];
}

export function stubAdapter(config) {
  const { method, url, baseURL, params = {}, data, headers, timeout } = config;
  const route = `${method.toUpperCase()} ${url}`;
  const call = { route, baseURL, params, body: data && JSON.parse(data), headers };
  calls.push(call);
  const stub = route in routes ? routes[route] : refusal(404, 'not_found', `No stub: ${route}`);

  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error('Timed out')), timeout);
    Promise.resolve(typeof stub === 'function' ? stub(call) : stub).then(
      (given) => resolve({ ...(given?.[REPLY] ? given : reply(200, given)), config }),
      reject,
    );
  });
}
