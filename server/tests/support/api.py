"""Clients through which tests use the API as the users of one company."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier
from uuid import uuid4

from seamport.core.clock import get_local_date, get_now

PASSWORD = "correct horse battery"
TIME_ZONE = "Asia/Shanghai"
ROLES = ("admin", "sales", "buyer", "production", "warehouse", "finance")


def generate_id():
    return str(uuid4())


def generate_email():
    return f"{uuid4().hex}@example.com"


def get_date(day_offset=0):
    """Return the ISO date `day_offset` days from today in the test companies' time zone."""
    return (get_local_date(get_now(), TIME_ZONE) + timedelta(days=day_offset)).isoformat()


def parse_success(response):
    assert response.is_success, f"{response.request.url.path} returned {response.status_code}: {response.text}"
    return response.json() if response.content else None


def get_error(response):
    """Return `(status_code, code)` for comparison with the expected error."""
    return response.status_code, response.json().get("code")


def run_concurrently(actions: list[Callable]):
    """Start all `actions` at the same instant, each in its own thread, and return their results in order."""
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))


class ApiUser:
    """A signed-in user. `get`, `post` and `patch` assert success and return JSON; `request` returns the response."""

    def __init__(self, client, session):
        self.client = client
        self.token = session["token"]
        self.id = session["user"]["id"]
        self.email = session["user"]["email"]

    def request(self, method, path, json=None, **options):
        return self.client.request(
            method, path, json=json, headers={"Authorization": f"Bearer {self.token}"}, **options
        )

    def get(self, path, **params):
        return parse_success(self.request("GET", path, params=params))

    def list_items(self, path, **params):
        return self.get(path, **params)["items"]

    def post(self, path, json=None):
        return parse_success(self.request("POST", path, json))

    def patch(self, path, json):
        return parse_success(self.request("PATCH", path, json))


def build_registration(**overrides):
    return {
        "companyName": "Test Garments",
        "baseCurrency": "CNY",
        "timeZone": TIME_ZONE,
        "name": "Admin",
        "email": generate_email(),
        "password": PASSWORD,
        **overrides,
    }


def build_join_request(code, **overrides):
    return {"code": code, "name": "Colleague", "email": generate_email(), "password": PASSWORD, **overrides}


class ApiCompany:
    """A newly registered company. Only `admin` exists until `get_user` or `add_user` is called."""

    def __init__(self, client, **registration):
        session = parse_success(client.post("/auth/register", json=build_registration(**registration)))
        self.client = client
        self.id = session["company"]["id"]
        self.admin = ApiUser(client, session)
        self._users_by_role = {"admin": self.admin}

    def add_user(self, role, **overrides):
        code = self.admin.post("/invites", {"role": role})["code"]
        request = build_join_request(code, **{"name": role.title(), **overrides})
        return ApiUser(self.client, parse_success(self.client.post("/auth/join", json=request)))

    def get_user(self, role):
        if role not in self._users_by_role:
            self._users_by_role[role] = self.add_user(role)
        return self._users_by_role[role]

    def update_settings(self, **changes):
        return self.admin.patch("/company", {"version": self.admin.get("/company")["version"], **changes})

    def update_user(self, user, **changes):
        path = f"/users/{user.id}"
        return self.admin.patch(path, {"version": self.admin.get(path)["version"], **changes})
