"""Runs npm's smtp-server on loopback, for the mailer tests and the benchmark. Requires `npm ci` and openssl."""

import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

HOST = "127.0.0.1"
PASSWORD = "smtp password"
CREATE_CERTIFICATE = (
    "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 -subj /CN=smtp "
    f"-addext subjectAltName=IP:{HOST} -keyout key.pem -out certificate.pem"
)


@dataclass(frozen=True)
class SmtpServer:
    port: int
    # Self-signed, so a client needs SSL_CERT_FILE to name it.
    certificate_path: Path
    # Holds the latest message. The server relays nothing.
    message_path: Path


@contextmanager
def run_smtp_server(security: str = "starttls") -> Iterator[SmtpServer]:
    with TemporaryDirectory() as directory:
        subprocess.run(CREATE_CERTIFICATE.split(), cwd=directory, check=True, capture_output=True)
        command = ["node", str(Path(__file__).with_suffix(".cjs")), directory, security, PASSWORD]
        with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
            try:
                assert process.stdout is not None
                port = int(process.stdout.readline())
                yield SmtpServer(port, Path(directory, "certificate.pem"), Path(directory, "message.eml"))
            finally:
                process.terminate()
