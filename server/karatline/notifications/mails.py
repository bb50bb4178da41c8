"""The e-mail copy of a notification, which reaches a user whose app is closed."""

import logging
from collections.abc import Iterable

from aiosmtplib import SMTPException

from karatline.accounts.models import Role
from karatline.auth.dependencies import AuthenticatedUser
from karatline.mail import Mail, Mailer
from karatline.order_status import OrderStatus

STATUS_PHRASES = {
    OrderStatus.PLACED: "has been placed",
    OrderStatus.CONFIRMED: "has been confirmed",
    OrderStatus.IN_PRODUCTION: "is in production",
    OrderStatus.DISPATCHED: "has been dispatched",
    OrderStatus.DELIVERED: "has been delivered",
    OrderStatus.CANCELLED: "has been cancelled",
}
FOOTER = "Open Karatline to see the order. You can turn these e-mails off in Profile."

logger = logging.getLogger(__name__)


def build_status_mail(
    recipient: str, order_no: str, status: OrderStatus, remark: str, author: AuthenticatedUser
) -> Mail:
    subject = f"Order {order_no} {STATUS_PHRASES[status]}"
    paragraphs = [
        f"{subject} by {author.business_name}." if author.role is Role.BUYER else f"{subject}.",
        remark and f"Remark: {remark}",
        FOOTER,
    ]
    return Mail(recipient, subject, "\n\n".join(filter(None, paragraphs)))


async def send_mails(mailer: Mailer, mails: Iterable[Mail]) -> None:
    """Send each mail once. A failure is logged and does not stop the others."""
    for mail in mails:
        try:
            await mailer.send_mail(mail)
        except (SMTPException, OSError) as error:
            # The exception's text can hold the recipient's address, which stays out of the log.
            logger.error("Sending the mail %r failed: %s", mail.subject, type(error).__name__)
