"""The API of `npm run dev`. It prints mail instead of sending it."""

from karatline.application import create_app
from karatline.mail import Mail
from karatline.settings import Settings, load_settings


class PrintingMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}\n")


app = create_app(load_settings(Settings), PrintingMailer())
