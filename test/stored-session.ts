/** Builds the device storage of a signed-in `client`, so that a test need not go through the sign-in screen. */
export function buildStoredSession(client) {
  const { token, ...actor } = client.session;
  return {
    secureItems: [['session-token', JSON.stringify(token)]],
    items: [
      ['session-profile', JSON.stringify({ actor, serverClock: { skewMs: 0, utcOffsetMs: 0 } })],
      ['session-last-activity', JSON.stringify(Date.now())],
    ],
  };
}
