import subprocess

from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.demo.company import LOGINS
from dev.demo.seed import seed_demo_company
from dev.mailers import FakeMailer
from dev.push_gateways import FakePushGateway
from dev.settings import build_disposable_settings
from seamport.app import create_app
from tests.support.api import ApiUser, parse_success

LIST_PATHS = (
    "/orders",
    "/samples",
    "/stock",
    "/purchase-orders",
    "/ledger-entries",
    "/production-records",
    "/trade-docs",
)


def read_company(database_url):
    """Return what the demo administrator sees: the main lists and each sample's cover photo."""
    app = create_app(build_disposable_settings(database_url), FakePushGateway(), FakeMailer(), run_deadline_timer=False)
    with TestClient(app) as client:
        login = {"email": LOGINS["users"][0]["email"], "password": LOGINS["password"]}
        admin = ApiUser(client, parse_success(client.post("/auth/login", json=login)))
        lists = {path: admin.list_items(path) for path in LIST_PATHS}
        photos = [
            admin.request("GET", f"/sample-photos/{sample['coverPhotoId']}").content for sample in lists["/samples"]
        ]
    return {**lists, "photos": photos}


def test_pg_dump_restored_to_an_empty_database_gives_the_same_company():
    with (
        create_temporary_database("source") as source_url,
        create_temporary_database("restored", migrate=False) as restored_url,
    ):
        seed_demo_company(build_disposable_settings(source_url))
        dump = subprocess.run(["pg_dump", "--format=custom", source_url], check=True, capture_output=True).stdout

        subprocess.run(["pg_restore", "--no-owner", "--dbname", restored_url], input=dump, check=True)

        source_company = read_company(source_url)
        assert all(source_company.values())
        assert read_company(restored_url) == source_company
