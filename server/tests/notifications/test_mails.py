import pytest
from aiosmtplib import SMTPConnectError

from karatline.accounts.models import Role
from karatline.mail import Mail
from tests.support.ordering import (
    Json,
    build_edit,
    change_status,
    edit_cart,
    place_order,
    poll_notifications,
    submit_order,
)
from tests.support.recorders import RecordingMailer
from tests.support.users import CreateUser, SignedInUser


async def test_placement_is_mailed_to_the_admins_once(
    buyer: SignedInUser, admin: SignedInUser, mailer: RecordingMailer, design_id: str
) -> None:
    cart = await edit_cart(buyer, build_edit(design_id, qty=1))

    for _ in range(2):
        await submit_order(buyer, cart["revision"], "one key")

    (mail,) = mailer.mails
    assert (mail.recipient, mail.subject) == (admin.user.email, "Order KL-00001 has been placed")
    assert "Shah Jewellers" in mail.text


async def test_change_is_mailed_to_the_buyer_with_its_remark(
    buyer: SignedInUser, admin: SignedInUser, mailer: RecordingMailer, order: Json
) -> None:
    await change_status(admin, order, "Confirmed", remark="Ready in two weeks")

    mail = mailer.mails[-1]
    assert (mail.recipient, mail.subject) == (buyer.user.email, "Order KL-00001 has been confirmed")
    assert "Ready in two weeks" in mail.text


async def test_switched_off_toggle_leaves_only_the_feed(
    buyer: SignedInUser, admin: SignedInUser, mailer: RecordingMailer, order: Json
) -> None:
    await buyer.client.patch("/me", json={"notificationsEnabled": False})
    mailer.mails.clear()

    await change_status(admin, order, "Confirmed")

    assert mailer.mails == []
    assert (await poll_notifications(buyer))["unreadCount"] == 1


async def test_disabled_buyer_gets_no_mail(
    buyer: SignedInUser, admin: SignedInUser, mailer: RecordingMailer, order: Json
) -> None:
    await admin.client.patch(f"/buyers/{buyer.id}", json={"active": False})
    mailer.mails.clear()

    await change_status(admin, order, "Confirmed")

    assert mailer.mails == []


async def test_mail_failure_stops_neither_the_order_nor_the_other_mails(
    buyer: SignedInUser,
    create_user: CreateUser,
    mailer: RecordingMailer,
    design_id: str,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    await create_user(Role.ADMIN)

    async def fail_to_send(mail: Mail) -> None:
        mailer.mails.append(mail)
        raise SMTPConnectError("The SMTP server is down")

    monkeypatch.setattr(mailer, "send_mail", fail_to_send)

    order = await place_order(buyer, design_id)

    assert order["status"] == "Placed"
    assert len(mailer.mails) == 2
