/** What the browser of someone who is signed in has stored. */
export function savedSession({ server, token, user, workspace }) {
  const localStorage = [
    { name: 'session-token', value: token },
    { name: 'identity', value: JSON.stringify({ user, workspace }) },
  ];
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}
