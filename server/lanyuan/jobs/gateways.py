"""The SMS and mail interfaces and their production implementations."""

from dataclasses import dataclass
from typing import Protocol

import httpx
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail, SecretStr

from lanyuan.core.settings import Settings

GATEWAY_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Sms:
    phone: str
    text: str
    # For gateways that fill in a template registered with the carriers.
    code: str


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


class SmsGateway(Protocol):
    async def send_sms(self, sms: Sms) -> None:
        """Raise unless the gateway accepted `sms`."""


class MailGateway(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise unless the server accepted `mail`."""


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
    mail: MailGateway


@dataclass(frozen=True)
class HttpSmsGateway:
    """Posts to the operator's own gateway; docs/notifications.md has the contract."""

    url: str
    token: SecretStr

    async def send_sms(self, sms: Sms) -> None:
        async with httpx.AsyncClient(timeout=GATEWAY_TIMEOUT_SECONDS) as client:
            response = await client.post(
                self.url,
                headers={"Authorization": f"Bearer {self.token.get_secret_value()}"},
                json={"phone": sms.phone, "text": sms.text, "code": sms.code},
            )
        response.raise_for_status()


@dataclass(frozen=True)
class SmtpMailGateway:
    config: ConnectionConfig

    async def send_mail(self, mail: Mail) -> None:
        await FastMail(self.config).send_message(
            MessageSchema(
                recipients=[NameEmail(mail.recipient, mail.recipient)],
                subject=mail.subject,
                body=mail.text,
                subtype=MessageType.plain,
            )
        )


def create_gateways(settings: Settings) -> Gateways:
    """Return the production gateways, or exit if a setting that they need is missing."""
    if not (
        settings.sms_gateway_url
        and settings.sms_gateway_token
        and settings.smtp_host
        and settings.mail_from
        and settings.applications_email
    ):
        raise SystemExit(
            "The worker requires SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN, SMTP_HOST, MAIL_FROM and "
            "APPLICATIONS_EMAIL."
        )
    smtp_config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_SSL_TLS=settings.smtp_ssl,
        MAIL_STARTTLS=settings.smtp_starttls and not settings.smtp_ssl,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="兰源",
        TIMEOUT=GATEWAY_TIMEOUT_SECONDS,
    )
    return Gateways(
        sms=HttpSmsGateway(settings.sms_gateway_url, settings.sms_gateway_token),
        mail=SmtpMailGateway(smtp_config),
    )
