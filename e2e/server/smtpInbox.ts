import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const USERNAME = 'marzano';
const PASSWORD = 'smtp-password';

export type SmtpSecurity = 'starttls' | 'tls';

export interface SmtpInbox {
  messages: { recipients: string[]; source: string }[];
  /** The variables with which the production server reaches and trusts this inbox. */
  environment: Record<string, string>;
  close(): Promise<void>;
}

function createCertificate(directory: string): { keyPath: string; certificatePath: string } {
  mkdirSync(directory, { recursive: true });
  const keyPath = path.join(directory, 'key.pem');
  const certificatePath = path.join(directory, 'certificate.pem');
  const options =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=inbox -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-keyout', keyPath, '-out', certificatePath], {
    stdio: 'pipe',
  });
  return { keyPath, certificatePath };
}

/** Starts an SMTP server that requires TLS and a login. Its certificate names only 127.0.0.1. */
export async function startSmtpInbox(
  port: number,
  security: SmtpSecurity,
  outputDirectory: string,
): Promise<SmtpInbox> {
  const { keyPath, certificatePath } = createCertificate(outputDirectory);
  const messages: SmtpInbox['messages'] = [];
  const server = new SMTPServer({
    secure: security === 'tls',
    key: readFileSync(keyPath),
    cert: readFileSync(certificatePath),
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid credentials'));
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  // A client that rejects the certificate aborts the handshake, which is an `error` event here.
  server.on('error', () => {});

  return {
    messages,
    environment: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(port),
      SMTP_SECURITY: security,
      SMTP_USERNAME: USERNAME,
      SMTP_PASSWORD: PASSWORD,
      SMTP_SENDER: 'Marzano <sign-in@example.com>',
      SSL_CERT_FILE: certificatePath,
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
