/**
 * Serves the web app from a running Metro server (`npx expo start` in mobile/) under the test server's
 * origin. Metro's own sockets stay unconnected, so an edit never reloads an open page.
 */
export async function serveFromMetro(context, serverUrl, metroUrl) {
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  await context.route(new RegExp(`^${serverUrl}/(?!api/)`), (route) =>
    route.continue({ url: route.request().url().replace(serverUrl, metroUrl) }),
  );
}
