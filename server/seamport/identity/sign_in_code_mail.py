import logging
from datetime import timedelta
from email.message import EmailMessage

from seamport.core.actor import Language
from seamport.core.errors import MailDeliveryError
from seamport.core.mailer import Mailer
from seamport.identity.authentication import SIGN_IN_CODE_LIFETIME

logger = logging.getLogger(__name__)

SUBJECTS = {Language.EN: "Your Seamport sign-in code", Language.ZH: "衣港登录验证码"}
BODIES = {
    Language.EN: (
        "Your sign-in code is {code}\n\nEnter it in Seamport within {minutes} minutes to choose a new password.\n"
        "If you did not ask for it, ignore this message."
    ),
    Language.ZH: (
        "您的登录验证码是 {code}\n\n请在 {minutes} 分钟内在衣港中输入并设置新密码。\n如非本人操作，请忽略此邮件。"
    ),
}


def send_sign_in_code(mailer: Mailer, recipient: str, language: Language, code: str) -> None:
    """Send `code` from a background task. The response is already sent, so a failure is only logged."""
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = SUBJECTS[language]
    message.set_content(BODIES[language].format(code=code, minutes=SIGN_IN_CODE_LIFETIME // timedelta(minutes=1)))
    try:
        mailer.send(message)
    except MailDeliveryError as error:
        logger.warning("Sign-in code was not delivered: %s", error.message)
