from tests.notifications.factories import create_received_message, send_message
from tests.support.api import generate_id, get_error, run_concurrently


def test_message_reaches_the_message_centre_of_its_recipient(company):
    sales = company.get_user("sales")

    message = send_message(sales, company.admin, "色样已寄出")

    (item,) = company.admin.list_items("/messages")
    assert (item["title"], item["text"], item["read"]) == ("Sales", "色样已寄出", False)
    assert (item["refId"], item["senderId"]) == (message["id"], sales.id)


def test_concurrent_replays_deliver_one_message(company):
    sales, message_id = company.get_user("sales"), generate_id()

    run_concurrently([lambda: send_message(sales, company.admin, id=message_id)] * 5)

    assert len(company.admin.list_items("/messages")) == 1


def test_message_to_self_returns_422(company):
    response = company.admin.request("POST", "/messages", {"recipientId": company.admin.id, "text": "Note"})

    assert get_error(response) == (422, "message_to_self")


def test_message_to_a_deactivated_user_returns_422(company):
    buyer = company.get_user("buyer")
    company.update_user(buyer, active=False)

    response = company.admin.request("POST", "/messages", {"recipientId": buyer.id, "text": "Hello"})

    assert get_error(response) == (422, "user_deactivated")


def test_blank_message_returns_422(company):
    response = company.admin.request("POST", "/messages", {"recipientId": company.get_user("sales").id, "text": " "})

    assert get_error(response) == (422, "validation_failed")


def test_administrator_cannot_read_a_message_between_colleagues(company):
    message = send_message(company.get_user("sales"), company.get_user("buyer"))

    assert get_error(company.admin.request("GET", f"/messages/{message['id']}")) == (404, "not_found")


def test_conversation_lists_both_directions_newest_first(company):
    sales = company.get_user("sales")
    send_message(sales, company.admin, "Question")
    send_message(company.admin, sales, "Answer")
    send_message(sales, company.get_user("buyer"), "Unrelated")

    messages = company.admin.list_items(f"/conversations/{sales.id}/messages")

    assert [message["text"] for message in messages] == ["Answer", "Question"]


def test_conversations_show_the_last_message_and_unread_count_per_colleague(company):
    sales = company.get_user("sales")
    send_message(sales, company.admin, "First")
    send_message(company.admin, company.get_user("buyer"), "Sent")
    send_message(sales, company.admin, "Second")

    conversations = company.admin.list_items("/conversations")

    assert [(row["colleague"]["name"], row["lastMessage"]["text"], row["unreadCount"]) for row in conversations] == [
        ("Sales", "Second", 2),
        ("Buyer", "Sent", 0),
    ]


def test_marking_a_conversation_read_leaves_other_senders_unread(company):
    message = create_received_message(company)
    send_message(company.get_user("buyer"), company.admin)

    company.admin.post(f"/conversations/{message['senderId']}/read")

    assert [item["title"] for item in company.admin.list_items("/messages", read=False)] == ["Buyer"]
