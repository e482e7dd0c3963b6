"""Route dependencies for the objects that `create_app` receives."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from seamport.core.mailer import Mailer
from seamport.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_mailer(connection: HTTPConnection) -> Mailer:
    mailer: Mailer = connection.app.state.mailer
    return mailer


SettingsDep = Annotated[Settings, Depends(get_settings)]
MailerDep = Annotated[Mailer, Depends(get_mailer)]
