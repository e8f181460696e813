/** A `page.route` handler. The app accepts a reply as the API's only if it has the time header. */
export function replyWith(status, json) {
  return (route) =>
    route.fulfill({ headers: { 'x-server-time': String(Date.now()) }, json, status });
}
