"""The signed-in user on whose behalf a service runs."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from seamport.core.clock import get_local_date, get_now
from seamport.core.errors import ForbiddenError


class Role(StrEnum):
    ADMIN = "admin"
    SALES = "sales"
    BUYER = "buyer"
    PRODUCTION = "production"
    WAREHOUSE = "warehouse"
    FINANCE = "finance"


class Language(StrEnum):
    ZH = "zh"
    EN = "en"


@dataclass(frozen=True)
class Actor:
    user_id: UUID
    name: str
    role: Role
    language: Language
    company_id: UUID
    base_currency: str
    time_zone: str
    approval_threshold: Decimal

    @property
    def today(self) -> date:
        """The current date in the company's time zone."""
        return get_local_date(get_now(), self.time_zone)

    @property
    def can_read_prices(self) -> bool:
        """Whether selling prices, order totals, payment progress and the cost card are visible."""
        return self.has_role(Role.SALES, Role.FINANCE)

    def has_role(self, *roles: Role) -> bool:
        """Return whether the actor has one of `roles`. An administrator has every role."""
        return self.role is Role.ADMIN or self.role in roles

    def require_role(self, *roles: Role) -> None:
        if not self.has_role(*roles):
            allowed_roles = list(dict.fromkeys([Role.ADMIN, *roles]))
            raise ForbiddenError(
                "role_required", f"This requires one of the roles: {', '.join(allowed_roles)}", {"roles": allowed_roles}
            )
