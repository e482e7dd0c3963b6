from tests.notifications.factories import create_notification, create_received_message
from tests.support.route_case import ALL_ROLES, RouteCase, RouteRequest, build_list_request, build_record_request


def create_alert(company):
    create_notification(company, company.admin)
    return company.admin.list_items("/alerts")[0]


def build_message_create(company):
    return RouteRequest(json={"recipientId": company.get_user("sales").id, "text": "Hello"})


def build_conversation_request(company):
    return RouteRequest(path={"id": create_received_message(company)["senderId"]})


ROUTE_CASES = [
    RouteCase("GET /alerts", ALL_ROLES, build_list_request(create_alert)),
    RouteCase("POST /alerts/read-all", ALL_ROLES),
    RouteCase("GET /messages", ALL_ROLES, build_list_request(create_received_message)),
    RouteCase("POST /messages/read-all", ALL_ROLES),
    RouteCase("POST /notifications/{id}/read", ALL_ROLES, build_record_request(create_alert)),
    RouteCase("POST /messages", ALL_ROLES, build_message_create),
    RouteCase("GET /messages/{id}", ALL_ROLES, build_record_request(create_received_message)),
    RouteCase("GET /conversations", ALL_ROLES, build_list_request(create_received_message)),
    RouteCase("GET /conversations/{id}/messages", ALL_ROLES, build_conversation_request),
    RouteCase("POST /conversations/{id}/read", ALL_ROLES, build_conversation_request),
]
