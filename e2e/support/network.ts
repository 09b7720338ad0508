import { URLS } from './environment';

// `pathPattern` is a glob such as '/courses/*/flights*'. Undo either with `page.unrouteAll()`.

/** Leaves matching requests unanswered, which shows a screen's loading state. */
export function stallRequests(page, pathPattern) {
  return page.route(URLS.api + pathPattern, () => undefined);
}

export function failRequests(page, pathPattern, status = 500, code = 'internal_error') {
  return page.route(URLS.api + pathPattern, (route) =>
    route.fulfill({
      status,
      headers: { 'access-control-allow-origin': '*' },
      json: { code, message: code, params: {} },
    }),
  );
}
