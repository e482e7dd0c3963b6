from tests.support.route_case import ALL_ROLES, RouteCase

ROUTE_CASES = [RouteCase("GET /home", ALL_ROLES)]
