"""The production entry point: `uvicorn karatline.main:app`."""

import gc

from karatline.application import create_app
from karatline.logs import configure_logging
from karatline.mail import SmtpMailer
from karatline.settings import MailSettings, Settings, load_settings

GC_ALLOCATION_THRESHOLD = 10_000

configure_logging()
app = create_app(load_settings(Settings), SmtpMailer(load_settings(MailSettings)))

# A large cart allocates enough to start full collections, which would traverse every module.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
