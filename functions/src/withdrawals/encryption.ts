import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

/** Each field is base64. */
export interface EncryptedText {
  iv: string;
  ciphertext: string;
  authTag: string;
}

/** Derives an independent key for each `purpose` from the base64 `encryptionKey`. */
export function deriveKey(encryptionKey: string, purpose: string): Buffer {
  const masterKey = Buffer.from(encryptionKey, 'base64');
  if (masterKey.length !== KEY_BYTE_COUNT) {
    throw new Error(
      `encryptionKey must be ${KEY_BYTE_COUNT} bytes in base64, received ${masterKey.length} bytes`,
    );
  }
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, KEY_BYTE_COUNT));
}

/** Decryption needs the same `associatedData`, so the result cannot be moved to another record. */
export function encryptText(key: Buffer, text: string, associatedData: string): EncryptedText {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, iv, CIPHER_OPTIONS);
  cipher.setAAD(Buffer.from(associatedData));
  const ciphertext = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return {
    iv: iv.toString('base64'),
    ciphertext: ciphertext.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
  };
}

export function decryptText(
  key: Buffer,
  { iv, ciphertext, authTag }: EncryptedText,
  associatedData: string,
): string {
  const decipher = createDecipheriv(ALGORITHM, key, Buffer.from(iv, 'base64'), CIPHER_OPTIONS);
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(Buffer.from(authTag, 'base64'));
  return decipher.update(ciphertext, 'base64', 'utf8') + decipher.final('utf8');
}
