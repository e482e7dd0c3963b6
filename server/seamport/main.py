"""Production entry point: `uvicorn seamport.main:app`."""

from seamport.app import create_app
from seamport.core.mailer import SmtpMailer
from seamport.core.settings import Settings

settings = Settings()
app = create_app(settings, SmtpMailer(settings))
