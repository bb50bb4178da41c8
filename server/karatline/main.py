"""The production entry point: `uvicorn karatline.main:app`."""

from karatline.application import create_app
from karatline.logs import configure_logging
from karatline.mail import SmtpMailer
from karatline.settings import MailSettings, Settings, load_settings

configure_logging()
app = create_app(load_settings(Settings), SmtpMailer(load_settings(MailSettings)))
