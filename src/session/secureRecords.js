export async function readSecureRecord(secureStorage, key) {
  const json = await secureStorage.getItem(key);
  return json === null ? null : JSON.parse(json);
}

export function writeSecureRecord(secureStorage, key, record) {
  return secureStorage.setItem(key, JSON.stringify(record));
}
