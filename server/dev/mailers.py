"""Stand-ins for the SMTP mailer."""

from email.message import EmailMessage
from pathlib import Path
from uuid import uuid4

from seamport.core.clock import get_now


class FakeMailer:
    """Records messages in memory."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    def send(self, message: EmailMessage) -> None:
        self.messages.append(message)


class FileMailer:
    """Writes each message to an .eml file in `output_directory`."""

    def __init__(self, output_directory: Path) -> None:
        self._output_directory = output_directory

    def send(self, message: EmailMessage) -> None:
        self._output_directory.mkdir(parents=True, exist_ok=True)
        path = self._output_directory / f"{get_now():%Y%m%d-%H%M%S}-{uuid4().hex[:6]}.eml"
        path.write_bytes(message.as_bytes())
        print(f"Mail to {message['To']} written to {path}", flush=True)
