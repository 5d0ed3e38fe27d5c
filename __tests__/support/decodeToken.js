/** Returns the payload of a custom token: `uid` and `claims`. */
export function decodeToken(token) {
  const [, payload] = token.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString());
}
