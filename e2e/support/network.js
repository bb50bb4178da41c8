/** `endpoint` is a method and a path such as 'GET /orders/*'; the query string is ignored. */
const interceptRequests = async (page, endpoint, handleRoute) => {
  const [method, pathPattern] = endpoint.split(' ');
  const pathExpression = new RegExp(
    `^/api${pathPattern.replaceAll('*', '[^/]+')}$`,
  );
  let isActive = true;
  await page.route(
    url => pathExpression.test(url.pathname),
    route =>
      isActive && route.request().method() === method
        ? handleRoute(route)
        : route.fallback(),
  );
  return () => {
    isActive = false;
  };
};

/** Answers `endpoint` with `json` until the returned function is called. */
export const stubRequests = (page, endpoint, json, status = 200) =>
  interceptRequests(page, endpoint, route => route.fulfill({ status, json }));

/** Answers `endpoint` with an error until the returned function is called. */
export const failRequests = (
  page,
  endpoint,
  { status = 500, code = 'internal_error', ...details } = {},
) => stubRequests(page, endpoint, { code, message: code, ...details }, status);

/** Keeps requests to `endpoint` pending until the returned function is called. */
export const holdRequests = async (page, endpoint) => {
  const heldRoutes = [];
  const stopIntercepting = await interceptRequests(page, endpoint, route => {
    heldRoutes.push(route);
  });
  return () => {
    stopIntercepting();
    return Promise.all(heldRoutes.map(route => route.fallback()));
  };
};

/** The server handles requests to `endpoint`, but its responses are lost. */
export const dropResponses = (page, endpoint) =>
  interceptRequests(page, endpoint, async route => {
    await route.fetch();
    await route.abort('connectionreset');
  });
