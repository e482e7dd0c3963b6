"""Production entry point: `uvicorn seamport.main:app`."""

from seamport.app import create_app
from seamport.core.mailer import SmtpMailer
from seamport.core.settings import Settings
from seamport.notifications.push_gateway import WebSocketPushGateway

settings = Settings()
app = create_app(settings, WebSocketPushGateway(settings), SmtpMailer(settings))
