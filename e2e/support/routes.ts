/** A `page.route` handler. The app accepts a reply as the API's only if it has the time header. */
export function replyWith(status, json) {
  return (route) =>
    route.fulfill({ headers: { 'x-server-time': String(Date.now()) }, json, status });
}

export function replyWithError(status, errorCode) {
  return replyWith(status, { errorCode, message: '' });
}

/** Replaces the server's JSON with `editJson(json)`, for states that take too long to arise. */
export function editReply(editJson) {
  return async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: editJson(await response.json()), response });
  };
}
