"""Production entry point: `uvicorn seamport.main:app`."""

import gc

from seamport.app import create_app
from seamport.core.mailer import SmtpMailer
from seamport.core.settings import Settings
from seamport.notifications.push_gateway import WebSocketPushGateway

# With the default of 700, a request that builds thousands of rows spends a quarter of its time in the collector.
GC_ALLOCATION_THRESHOLD = 20_000

settings = Settings()
app = create_app(settings, WebSocketPushGateway(settings), SmtpMailer(settings))

# Routes, schemas and mappers live as long as the process, so full collections need not traverse them.
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
