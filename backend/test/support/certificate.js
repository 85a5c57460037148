import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';

const ALT_NAME_TYPES = { dns: 2, ip: 7 };
const LOOPBACK_NAMES = [
  { type: ALT_NAME_TYPES.dns, value: 'localhost' },
  { type: ALT_NAME_TYPES.ip, ip: '127.0.0.1' },
];

/** Creates a self-signed certificate for loopback. `key` and `cert` are PEM, and the file at `filePath` holds `cert`. */
export const createCertificate = async () => {
  const extensions = [{ name: 'subjectAltName', altNames: LOOPBACK_NAMES }];
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], { keyType: 'ec', algorithm: 'sha256', extensions });

  const directory = await mkdtemp(path.join(tmpdir(), 'steady-cpr-'));
  const filePath = path.join(directory, 'certificate.pem');
  await writeFile(filePath, pems.cert);

  return { key: pems.private, cert: pems.cert, filePath, deleteFile: () => rm(directory, { recursive: true }) };
};
