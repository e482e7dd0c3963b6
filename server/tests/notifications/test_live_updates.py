"""Requests go to the shared test app; sockets connect to a second worker, a Uvicorn server on the same database."""

import json
import socket
from contextlib import ExitStack
from threading import Thread
from uuid import UUID, uuid4

import anyio
import pytest
import uvicorn
from sqlmodel import text, update
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from seamport.base_data.models import Party
from seamport.core.changes import LIVE_CHANNEL, TrackedSession, commit_with_changes, publish_change, set_session_company
from seamport.core.push import PushTarget
from seamport.notifications import live_router
from seamport.notifications.live_events import HeartbeatEvent, ResyncEvent
from seamport.notifications.live_hub import MAX_QUEUED_EVENTS, Subscription
from seamport.notifications.push_gateway import WebSocketPushGateway
from tests.base_data.factories import create_customer
from tests.notifications.factories import send_message
from tests.support.api import PASSWORD
from tests.support.apps import create_test_app

RECEIVE_TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
def push_gateway(settings):
    return WebSocketPushGateway(settings)


@pytest.fixture(scope="module")
def live_url(settings, push_gateway):
    worker = create_test_app(settings, push_gateway)
    server = uvicorn.Server(uvicorn.Config(worker, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
        server.should_exit = True
        thread.join()


@pytest.fixture
def open_socket(live_url):
    """Return a function that opens an authenticated socket and consumes its first resync."""
    with ExitStack() as stack:

        def open_authenticated_socket(user, push_token=None):
            websocket = stack.enter_context(connect(live_url, proxy=None))
            websocket.send(json.dumps({"token": user.token, "pushToken": push_token}))
            assert receive_event(websocket) == {"type": "resync"}
            return websocket

        yield open_authenticated_socket


@pytest.fixture
def tracked_session(app):
    with TrackedSession(app.state.database.engine) as database_session:
        yield database_session


def receive_event(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_event(websocket)
    return closure.value.rcvd.code


def build_party_change(party):
    return {"type": "change", "resource": "parties", "ids": [party["id"]]}


def send_push(push_gateway, user, body):
    target = PushTarget(notification_id=uuid4(), kind="task", ref_type="task", ref_id=uuid4(), sender_id=None)
    anyio.run(push_gateway.send, UUID(user.id), "Title", body, target)


def test_change_through_one_worker_reaches_a_socket_on_another(company, open_socket):
    websocket = open_socket(company.get_user("warehouse"))

    customer = create_customer(company)

    assert receive_event(websocket) == build_party_change(customer)


def test_change_in_another_company_is_not_delivered(company, other_company, open_socket):
    websocket = open_socket(company.admin)

    create_customer(other_company)
    customer = create_customer(company)

    assert receive_event(websocket) == build_party_change(customer)


def test_message_between_colleagues_is_not_announced_to_others(company, open_socket):
    sales, buyer = company.get_user("sales"), company.get_user("buyer")
    websocket = open_socket(company.admin)

    send_message(sales, buyer)
    customer = create_customer(company)

    assert receive_event(websocket) == build_party_change(customer)


def test_rolled_back_change_is_not_delivered(company, open_socket, tracked_session):
    party_id = UUID(create_customer(company)["id"])
    websocket = open_socket(company.admin)

    tracked_session.get_one(Party, party_id).name = "Renamed"
    tracked_session.flush()
    tracked_session.close()
    customer = create_customer(company)

    assert receive_event(websocket) == build_party_change(customer)


def test_bulk_statement_is_published_without_ids(company, open_socket, tracked_session):
    websocket = open_socket(company.admin)
    set_session_company(tracked_session, UUID(company.id))

    tracked_session.exec(update(Party).where(Party.company_id == UUID(company.id)).values(archived=True))
    commit_with_changes(tracked_session)

    assert receive_event(websocket) == {"type": "change", "resource": "parties", "ids": []}


def test_change_of_1000_rows_is_published_without_ids(company, open_socket, tracked_session):
    websocket = open_socket(company.admin)

    publish_change(tracked_session, UUID(company.id), "order_lines", [uuid4() for _ in range(1000)])
    commit_with_changes(tracked_session)

    assert receive_event(websocket) == {"type": "change", "resource": "order_lines", "ids": []}


def test_socket_of_a_deactivated_user_closes(company, open_socket):
    buyer = company.get_user("buyer")
    websocket = open_socket(buyer)

    company.update_user(buyer, active=False)

    assert receive_close_code(websocket) == 4401


def test_socket_closes_after_a_password_change(company, open_socket):
    websocket = open_socket(company.admin)

    company.admin.post("/auth/change-password", {"currentPassword": PASSWORD, "password": "another long password"})

    assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(("frame", "expected_code"), [('{"token": "invalid"}', 4401), ("{}", 1008), (b"\xff", 1008)])
def test_invalid_credentials_close_the_socket(live_url, frame, expected_code):
    with connect(live_url, proxy=None) as websocket:
        websocket.send(frame)

        assert receive_close_code(websocket) == expected_code


def test_socket_without_credentials_closes_after_the_timeout(live_url, monkeypatch):
    monkeypatch.setattr(live_router, "CREDENTIALS_TIMEOUT_SECONDS", 0.05)

    with connect(live_url, proxy=None) as websocket:
        assert receive_close_code(websocket) == 1008


def test_idle_socket_receives_a_heartbeat(company, open_socket, monkeypatch):
    monkeypatch.setattr(live_router, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    assert receive_event(open_socket(company.admin)) == {"type": "heartbeat"}


def test_worker_resumes_after_postgresql_drops_its_connection(company, open_socket, session):
    websocket = open_socket(company.admin)

    listeners = "pg_stat_activity WHERE datname = current_database() AND query = :query"
    session.exec(text(f"SELECT pg_terminate_backend(pid) FROM {listeners}"), params={"query": f"LISTEN {LIVE_CHANNEL}"})

    assert receive_event(websocket) == {"type": "resync"}
    customer = create_customer(company)
    assert receive_event(websocket) == build_party_change(customer)


def test_push_reaches_the_registered_device(company, open_socket, push_gateway):
    websocket = open_socket(company.admin, push_token=uuid4().hex)

    send_push(push_gateway, company.admin, "衣" * 4000)

    assert receive_event(websocket)["body"] == "衣" * 199 + "…"


def test_device_receives_only_the_pushes_of_its_latest_user(company, open_socket, push_gateway):
    sales, push_token = company.get_user("sales"), uuid4().hex
    open_socket(company.admin, push_token).close()
    websocket = open_socket(sales, push_token)

    send_push(push_gateway, company.admin, "For the previous user")
    send_push(push_gateway, sales, "For the current user")

    assert receive_event(websocket)["body"] == "For the current user"


def test_backlog_of_a_slow_client_is_replaced_by_a_resync():
    subscription = Subscription(uuid4(), uuid4(), None)

    for _ in range(MAX_QUEUED_EVENTS + 1):
        subscription.enqueue_event(HeartbeatEvent())

    assert (subscription.events.qsize(), subscription.events.get_nowait()) == (2, ResyncEvent())
