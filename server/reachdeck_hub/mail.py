"""Outgoing email over SMTP."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
import structlog

from reachdeck_hub.errors import UnavailableError
from reachdeck_hub.settings import Settings

SMTP_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class CodesUnavailableError(UnavailableError):
    code = "codes_unavailable"
    message = "This hub cannot send email right now. Use your password."


class Mailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    @property
    def is_configured(self) -> bool:
        return self._settings.smtp_host is not None

    async def check_server(self) -> None:
        """Raises CodesUnavailableError unless the SMTP server accepts the hub's login."""
        if not self.is_configured:
            raise CodesUnavailableError
        try:
            async with self._create_client() as client:
                await client.noop()
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("smtp_unavailable", error_type=type(error).__name__)
            raise CodesUnavailableError from error

    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        """Runs after the response, so a failure is only logged."""
        if not self.is_configured:
            return
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            async with self._create_client() as client:
                await client.send_message(message)
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("email_not_sent", error_type=type(error).__name__)

    def _create_client(self) -> aiosmtplib.SMTP:
        settings = self._settings
        return aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
