import re

from aiosmtpd.handlers import Message

from tests.support.wait import wait_until


class Mailbox(Message):
    """An aiosmtpd handler that keeps the codes that the hub sends."""

    def __init__(self):
        super().__init__()
        self._codes = {}

    def handle_message(self, message):
        text = next(part for part in message.walk() if part.get_content_type() == "text/plain")
        if match := re.search(r"\b\d{6}\b", text.get_payload(decode=True).decode()):
            self._codes[message["X-RcptTo"]] = match[0]

    async def take_code(self, address):
        return await wait_until(lambda: self._codes.pop(address, None))
