"""The demo company and its staff."""

import json
from pathlib import Path

from sqlmodel import Session

from dev.demo.context import TIME_ZONE, Demo
from seamport.core.settings import Settings
from seamport.identity.authentication import build_actor
from seamport.identity.companies import update_company
from seamport.identity.invites import create_invite, join_company
from seamport.identity.models import Company
from seamport.identity.schemas import CompanyUpdate, InviteCreate, JoinRequest, RegisterRequest
from seamport.workflows.companies import register_company

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_text(encoding="utf-8"))


def print_demo_logins() -> None:
    print(f"Demo logins (password: {LOGINS['password']})")
    for login in LOGINS["users"]:
        print(f"  {login['role']:<11}{login['email']}", flush=True)


def seed_company(session: Session, settings: Settings) -> Demo:
    admin_login, *staff_logins = ({**login, "password": LOGINS["password"]} for login in LOGINS["users"])
    registration = RegisterRequest(company_name="宁波海岚服饰", base_currency="CNY", time_zone=TIME_ZONE, **admin_login)
    administrator = register_company(session, settings, registration)
    company = session.get_one(Company, administrator.company_id)
    profile = CompanyUpdate(
        version=company.version,
        english_name="Ningbo Hailan Garments Co., Ltd.",
        address="88 Jinyuan Road, Yinzhou District\nNingbo 315100, Zhejiang, China",
        phone="+86 574 5550 0188",
        email="export@example.com",
        bank_details="Yongjiang Commercial Bank, Yinzhou Branch\nSWIFT: YJCBCN2N\nAccount: 3301 0000 0188 4520",
    )
    admin = build_actor(administrator, company)
    update_company(session, admin, profile)

    staff = []
    for login in staff_logins:
        invite = create_invite(session, admin, InviteCreate(role=login["role"]))
        staff.append(build_actor(join_company(session, settings, JoinRequest(code=invite.code, **login)), company))
    sales, buyer, production, warehouse, finance, second_sales = staff
    return Demo(session, admin.today, admin, sales, second_sales, buyer, production, warehouse, finance)
