import type {Page} from '@playwright/test';
import type {DevServer} from './devServer';

/** Answers `GET <pathname>` with `body`, for states that take days to reach on a real server. */
export function stubResponse(page: Page, server: DevServer, pathname: string, body: object) {
  return page.route(matchPath(server, pathname), route =>
    route.fulfill({json: body, headers: {'access-control-allow-origin': '*'}}),
  );
}

/** Matches a server path with any query string. */
export function matchPath(server: DevServer, pathname: string) {
  return (url: URL) => url.origin === server.url && url.pathname === pathname;
}
