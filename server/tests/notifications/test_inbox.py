from string import Formatter

import pytest

from seamport.core.actor import Language
from seamport.notifications.models import NotificationKind
from seamport.notifications.texts import TEMPLATES
from tests.notifications.factories import create_notification, create_received_message
from tests.support.api import get_error


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", "Cotton piqué is down to 90.5 m, below its safety stock of 1,200 m."),
        ("zh", "Cotton piqué 库存仅剩 90.5 米，低于安全库存 1,200 米。"),
    ],
)
def test_alert_is_rendered_in_the_language_of_its_reader(company, language, expected_text):
    reader = company.add_user("buyer", language=language)
    create_notification(company, reader)

    assert [alert["text"] for alert in reader.list_items("/alerts")] == [expected_text]


def test_approval_comment_follows_the_text(company):
    reader = company.add_user("sales", language="en")
    params = {"documentNo": "SO-0001", "userName": "Wang Fang", "comment": "Price is {too} low"}
    create_notification(company, reader, kind=NotificationKind.APPROVAL, code="approval_rejected", params=params)

    assert reader.list_items("/messages")[0]["text"] == "Wang Fang rejected SO-0001. Comment: Price is {too} low"


def test_both_languages_use_the_same_codes_and_params():
    def list_params_by_code(language):
        return {
            code: {name for _, name, _, _ in Formatter().parse(template.title + template.text) if name}
            for code, template in TEMPLATES[language].items()
        }

    assert list_params_by_code(Language.ZH) == list_params_by_code(Language.EN)


def test_alerts_and_messages_are_listed_separately(company):
    create_notification(company, company.admin)
    create_received_message(company)

    assert [item["kind"] for item in company.admin.list_items("/alerts")] == ["low_stock"]
    assert [item["kind"] for item in company.admin.list_items("/messages")] == ["message"]


def test_administrator_does_not_list_the_alerts_of_a_colleague(company):
    create_notification(company, company.get_user("buyer"))

    assert company.admin.list_items("/alerts") == []


def test_marking_the_alert_of_a_colleague_returns_404(company):
    buyer = company.get_user("buyer")
    create_notification(company, buyer)

    response = company.admin.request("POST", f"/notifications/{buyer.list_items('/alerts')[0]['id']}/read")

    assert get_error(response) == (404, "not_found")


def test_marking_one_alert_read_lowers_the_unread_count(company):
    create_notification(company, company.admin)
    create_notification(company, company.admin)

    company.admin.post(f"/notifications/{company.admin.list_items('/alerts')[0]['id']}/read")

    page = company.admin.get("/alerts")
    assert ([alert["read"] for alert in page["items"]], page["unreadCount"]) == ([True, False], 1)


def test_marking_all_alerts_read_leaves_messages_unread(company):
    create_notification(company, company.admin)
    create_received_message(company)

    company.admin.post("/alerts/read-all")

    home = company.admin.get("/home")
    assert (home["unreadAlertCount"], home["unreadMessageCount"]) == (0, 1)


def test_marking_all_alerts_read_leaves_colleagues_unchanged(company):
    buyer = company.get_user("buyer")
    create_notification(company, buyer)

    company.admin.post("/alerts/read-all")

    assert buyer.get("/alerts")["unreadCount"] == 1


@pytest.mark.parametrize(("search", "expected_count"), [("piqué", 1), ("denim", 0), ("materialName", 0)])
def test_search_matches_param_values_only(company, search, expected_count):
    create_notification(company, company.admin)

    assert len(company.admin.list_items("/alerts", search=search)) == expected_count


def test_notification_with_a_used_deduplication_key_is_skipped(company):
    create_notification(company, company.admin, deduplication_key="key")
    create_notification(company, company.admin, deduplication_key="key")

    assert len(company.admin.list_items("/alerts")) == 1
