from alembic import command
from fastapi.testclient import TestClient

from dev.databases import build_alembic_config, create_temporary_database, migrate_database
from dev.mailers import FakeMailer
from dev.push_gateways import FakePushGateway
from dev.settings import build_disposable_settings
from seamport.app import create_app
from tests.ledger.factories import create_entry, create_receivable, void_entry
from tests.payroll.factories import create_approved_run
from tests.sales_orders.factories import create_order
from tests.support.api import ApiCompany, get_date


def create_client(database_url):
    settings = build_disposable_settings(database_url)
    return TestClient(create_app(settings, FakePushGateway(), FakeMailer(), run_deadline_timer=False))


def test_upgrade_from_0001_computes_cash_balances_from_the_stored_payments():
    with create_temporary_database("upgrade") as database_url, create_client(database_url) as client:
        company = ApiCompany(client)
        create_entry(company, "cash_in", 1000, date=get_date(-40))
        create_entry(company, "cash_out", 300)
        create_entry(company, "cash_in", 50, currency="USD", exchangeRate="7.10")
        void_entry(company, create_entry(company, "cash_out", 7))
        create_receivable(company, 9)
        # The downgrade leaves the rows that a server at 0001 stores.
        command.downgrade(build_alembic_config(database_url), "0001")

        migrate_database(database_url)

        balances = company.admin.list_items("/cash-balances")
    assert [(row["currency"], row["balance"]) for row in balances] == [("CNY", "700.00"), ("USD", "50.00")]


def test_upgrade_from_0002_keeps_the_records_of_a_payroll_run():
    with create_temporary_database("upgrade") as database_url, create_client(database_url) as client:
        company = ApiCompany(client)
        run = create_approved_run(company)
        command.downgrade(build_alembic_config(database_url), "0002")

        migrate_database(database_url)

        lines = company.admin.get(f"/payroll-runs/{run['id']}")["lines"]
    assert [(line["pieces"], line["amount"]) for line in lines] == [(100, "200.00")]


def test_upgrade_from_0003_finds_a_stored_order_by_two_characters():
    with create_temporary_database("upgrade") as database_url, create_client(database_url) as client:
        company = ApiCompany(client)
        order = create_order(company, customerPoNo="秋季衬衫")
        command.downgrade(build_alembic_config(database_url), "0003")

        migrate_database(database_url)

        matches = company.admin.list_items("/orders", search="衬衫")
    assert [match["id"] for match in matches] == [order["id"]]
