from tests.identity.factories import create_invite
from tests.support.api import PASSWORD, build_join_request, build_registration
from tests.support.route_case import (
    ADMIN,
    ALL_ROLES,
    RouteCase,
    RouteRequest,
    build_list_request,
    build_record_request,
)

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "password": "another password"}


def create_colleague(company):
    return {"id": company.get_user("sales").id}


def build_join(company):
    return RouteRequest(json=build_join_request(create_invite(company)["code"]))


def build_login(company):
    return RouteRequest(json={"email": company.admin.email, "password": PASSWORD})


def build_password_reset(company):
    code = company.admin.post(f"/users/{company.admin.id}/sign-in-code")["code"]
    return RouteRequest(json={"email": company.admin.email, "code": code, "password": "another password"})


# These need no token.
PUBLIC_CASES = [
    RouteCase("POST /auth/register", ALL_ROLES, lambda company: RouteRequest(json=build_registration())),
    RouteCase("POST /auth/login", ALL_ROLES, build_login),
    RouteCase("POST /auth/join", ALL_ROLES, build_join),
    RouteCase(
        "POST /auth/forgot-password", ALL_ROLES, lambda company: RouteRequest(json={"email": company.admin.email})
    ),
    RouteCase("POST /auth/reset-password", ALL_ROLES, build_password_reset),
]
ROUTE_CASES = [
    RouteCase("GET /auth/me", ALL_ROLES),
    RouteCase("PATCH /auth/me", ALL_ROLES, lambda company: RouteRequest(json={"language": "zh"})),
    RouteCase("POST /auth/change-password", ALL_ROLES, lambda company: RouteRequest(json=PASSWORD_CHANGE)),
    RouteCase("GET /company", ALL_ROLES),
    RouteCase("PATCH /company", ADMIN, lambda company: RouteRequest(json={"version": 1, "name": "Renamed"})),
    RouteCase("GET /exchange-rates", ALL_ROLES),
    RouteCase("GET /users", ALL_ROLES),
    RouteCase("GET /users/{id}", ALL_ROLES, build_record_request(create_colleague)),
    RouteCase("PATCH /users/{id}", ADMIN, build_record_request(create_colleague, {"version": 1, "role": "buyer"})),
    RouteCase("POST /users/{id}/sign-in-code", ADMIN, build_record_request(create_colleague)),
    RouteCase("POST /invites", ADMIN, lambda company: RouteRequest(json={"role": "sales"})),
    RouteCase("GET /invites", ADMIN, build_list_request(create_invite)),
    RouteCase("POST /invites/{id}/revoke", ADMIN, build_record_request(create_invite)),
]
