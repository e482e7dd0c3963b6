import uuid from 'react-native-uuid';

/** Returns a client id for a new record. It comes from Math.random, so never use it as a secret. */
export function generateRecordId(): string {
  return uuid.v4();
}
