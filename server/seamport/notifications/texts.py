"""Renders the `code` and `params` of a notification in the reader's language."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from babel.dates import format_date
from babel.numbers import format_decimal

from seamport.core.actor import Language
from seamport.core.units import CHINESE_UNITS

LOCALES = {Language.EN: "en_GB", Language.ZH: "zh_CN"}
DATE_PARAMS = frozenset({"date"})
QUANTITY_PARAMS = frozenset({"onHand", "safetyStock"})


@dataclass(frozen=True)
class NotificationText:
    title: str
    text: str


# A text names its date and never a day count, because it is read on later days too.
TEMPLATES = {
    Language.EN: {
        "approval_requested": NotificationText("Approval needed", "{userName} asks you to approve {documentNo}."),
        "approval_approved": NotificationText("Approved", "{userName} approved {documentNo}."),
        "approval_rejected": NotificationText("Rejected", "{userName} rejected {documentNo}."),
        "low_stock": NotificationText(
            "Low stock", "{materialName} is down to {onHand} {unit}, below its safety stock of {safetyStock} {unit}."
        ),
        "ship_date": NotificationText("Ship date", "{orderNo} for {customerName} is due to ship on {date}."),
        "balance_ship_date": NotificationText(
            "Ship date", "The balance of {orderNo} for {customerName} is due to ship on {date}."
        ),
        "milestone_overdue": NotificationText("Step overdue", "“{stepName}” on {orderNo} was planned for {date}."),
        "lc_latest_shipment": NotificationText(
            "L/C latest shipment", "L/C {lcNo} requires {orderNo} to ship by {date}."
        ),
        "lc_expiry": NotificationText("L/C expiry", "L/C {lcNo} for {orderNo} is valid until {date}."),
        "customs_expiry": NotificationText(
            "Customs contract expiry", "Contract {contractNo} is valid until {date} and is not written off."
        ),
        "task_assigned": NotificationText("New task", "{userName} assigned you “{title}”, due {date}."),
        "task_completed": NotificationText("Task done", "{userName} completed “{title}”."),
        "task_due": NotificationText("Task due", "“{title}” is due on {date}."),
        "message": NotificationText("{userName}", "{text}"),
    },
    Language.ZH: {
        "approval_requested": NotificationText("待审批", "{userName} 提交了 {documentNo}，请您审批。"),
        "approval_approved": NotificationText("审批通过", "{userName} 已批准 {documentNo}。"),
        "approval_rejected": NotificationText("审批驳回", "{userName} 驳回了 {documentNo}。"),
        "low_stock": NotificationText(
            "库存偏低", "{materialName} 库存仅剩 {onHand} {unit}，低于安全库存 {safetyStock} {unit}。"
        ),
        "ship_date": NotificationText("交期提醒", "{customerName} 的订单 {orderNo} 交期为 {date}。"),
        "balance_ship_date": NotificationText("交期提醒", "{customerName} 的订单 {orderNo} 余数交期为 {date}。"),
        "milestone_overdue": NotificationText("跟单节点逾期", "{orderNo} 的“{stepName}”原计划 {date}完成。"),
        "lc_latest_shipment": NotificationText("信用证最迟装运日", "信用证 {lcNo} 要求 {orderNo} 最迟于 {date}装运。"),
        "lc_expiry": NotificationText("信用证有效期", "{orderNo} 的信用证 {lcNo} 有效期至 {date}。"),
        "customs_expiry": NotificationText("海关合同有效期", "海关合同 {contractNo} 有效期至 {date}，尚未核销。"),
        "task_assigned": NotificationText("新任务", "{userName} 给您分配了“{title}”，{date}到期。"),
        "task_completed": NotificationText("任务完成", "{userName} 已完成“{title}”。"),
        "task_due": NotificationText("任务到期", "“{title}”于 {date}到期。"),
        "message": NotificationText("{userName}", "{text}"),
    },
}
COMMENT_TEMPLATES = {Language.EN: " Comment: {comment}", Language.ZH: "意见：{comment}"}


def format_param(name: str, value: object, language: Language) -> object:
    """Format one stored parameter. A mapping holds one translation per language."""
    if isinstance(value, Mapping):
        return value[language]
    if name in DATE_PARAMS:
        return format_date(date.fromisoformat(str(value)), locale=LOCALES[language])
    if name in QUANTITY_PARAMS:
        return format_decimal(Decimal(str(value)), "#,##0.####", locale=LOCALES[language])
    if name == "unit" and language is Language.ZH:
        return CHINESE_UNITS.get(str(value), value)
    return value


def render_notification(code: str, params: Mapping[str, object], language: Language) -> NotificationText:
    template = TEMPLATES[language][code]
    values = {name: format_param(name, value, language) for name, value in params.items()}
    text_template = template.text + (COMMENT_TEMPLATES[language] if params.get("comment") else "")
    return NotificationText(template.title.format_map(values), text_template.format_map(values))
