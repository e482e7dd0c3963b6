// An SMTP server on loopback. It prints its port, then writes each message to message.eml.
// Usage: node smtp_server.cjs <directory with key.pem and certificate.pem> <tls|starttls> <password>
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buffer } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

const [directory, security, expectedPassword] = process.argv.slice(2);

const server = new SMTPServer({
  secure: security === 'tls',
  key: readFileSync(join(directory, 'key.pem')),
  cert: readFileSync(join(directory, 'certificate.pem')),
  disableReverseLookup: true,
  // smtp-server requires authentication, and offers it only over TLS.
  onAuth({ username, password }, _session, respond) {
    respond(password === expectedPassword ? null : new Error('Invalid credentials'), { user: username });
  },
  onRcptTo({ address }, _session, respond) {
    respond(address.startsWith('unknown@') ? new Error('No such mailbox') : null);
  },
  async onData(stream, _session, respond) {
    writeFileSync(join(directory, 'message.eml'), await buffer(stream));
    respond();
  },
});

// A client that rejects the certificate aborts the handshake, which must not stop the server.
server.on('error', (error) => console.error(error.message));
server.listen(0, '127.0.0.1', () => console.log(server.server.address().port));
