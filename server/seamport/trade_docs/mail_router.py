"""The e-mail route. It opens short transactions of its own, so that no connection is held while SMTP waits."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form
from fastapi.concurrency import run_in_threadpool

from seamport.core.actor import Actor, Role
from seamport.core.database import DatabaseDep
from seamport.core.dependencies import MailerDep, SettingsDep
from seamport.identity.authentication import authenticate_token
from seamport.identity.dependencies import BearerToken
from seamport.trade_docs.mail import TradeDocEmailRequest, prepare_document_mail, record_document_mail
from seamport.trade_docs.schemas import TradeDocRead

router = APIRouter(tags=["trade_docs"])


async def authorize_sender(token: BearerToken, database: DatabaseDep, settings: SettingsDep) -> Actor:
    async with database.open_transaction() as session:
        actor = await run_in_threadpool(authenticate_token, session, settings, token)
    actor.require_role(Role.SALES, Role.FINANCE)
    return actor


@router.post("/trade-docs/{id}/email")
async def email_trade_doc(
    database: DatabaseDep,
    mailer: MailerDep,
    actor: Annotated[Actor, Depends(authorize_sender)],
    id: UUID,
    body: Annotated[TradeDocEmailRequest, Form(media_type="multipart/form-data")],
) -> TradeDocRead:
    async with database.open_transaction() as session:
        message = await run_in_threadpool(prepare_document_mail, session, actor, id, body)
    await run_in_threadpool(mailer.send, message)
    async with database.open_transaction() as session:
        return await run_in_threadpool(record_document_mail, session, actor, id, body.recipient)
