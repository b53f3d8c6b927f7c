import asyncio
import email
import email.policy
import re
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP

from tests.support.waiting import wait_until


class Mailbox:
    def __init__(self):
        self.messages = []
        self.port = None

    @property
    def settings(self):
        return {"smtp_host": "127.0.0.1", "smtp_port": self.port, "smtp_security": "none"}

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def find_messages(self, recipient, subject):
        return [
            message
            for message in self.messages
            if message["To"] == recipient and subject in message["Subject"]
        ]

    async def take_message(self, recipient, subject):
        message = (await wait_until(lambda: self.find_messages(recipient, subject)))[0]
        self.messages.remove(message)
        return message.get_content()

    async def take_code(self, recipient):
        return re.search(r"\b\d{6}\b", await self.take_message(recipient, "code")).group()


@asynccontextmanager
async def run_mailbox():
    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0
    )
    mailbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield mailbox
