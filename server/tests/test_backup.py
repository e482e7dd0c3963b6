"""Dumps the demo company with pg_dump, restores it to an empty database and compares the two."""

import subprocess
from contextlib import contextmanager
from io import BytesIO

import psycopg
import pytest
from fastapi.testclient import TestClient
from PIL import Image
from psycopg import sql

from dev.databases import create_temporary_database
from dev.demo.company import LOGINS
from dev.demo.seed import seed_demo_company
from dev.settings import build_disposable_settings
from seamport.tables import load_metadata
from tests.support.api import ApiUser, parse_success
from tests.support.apps import create_test_app

LIST_NAMES = ("orders", "samples", "stock", "purchase-orders", "ledger-entries", "production-records", "trade-docs")


@pytest.fixture(scope="module")
def source_url():
    with create_temporary_database("source") as database_url:
        seed_demo_company(build_disposable_settings(database_url))
        yield database_url


@pytest.fixture
def restored_url(source_url):
    dump = subprocess.run(["pg_dump", "--format=custom", source_url], check=True, capture_output=True).stdout
    with create_temporary_database("restored", migrate=False) as database_url:
        subprocess.run(["pg_restore", "--no-owner", "--dbname", database_url], input=dump, check=True)
        yield database_url


@contextmanager
def log_in_as_administrator(database_url):
    with TestClient(create_test_app(build_disposable_settings(database_url))) as client:
        login = {"email": LOGINS["users"][0]["email"], "password": LOGINS["password"]}
        yield ApiUser(client, parse_success(client.post("/auth/login", json=login)))


def read_tables(database_url):
    query = sql.SQL("SELECT record::text FROM {} AS record ORDER BY 1")
    with psycopg.connect(database_url) as connection:
        return {
            name: connection.execute(query.format(sql.Identifier(name))).fetchall()
            for name in [*load_metadata().tables, "alembic_version"]
        }


def read_lists(database_url):
    with log_in_as_administrator(database_url) as admin:
        return {name: admin.list_items(f"/{name}") for name in LIST_NAMES}


def download_photos(database_url):
    with log_in_as_administrator(database_url) as admin:
        samples = [admin.get(f"/samples/{sample['id']}") for sample in admin.list_items("/samples")]
        photo_ids = [photo_id for sample in samples for photo_id in sample["photos"]]
        return [admin.request("GET", f"/sample-photos/{photo_id}").content for photo_id in photo_ids]


def test_restored_database_has_every_row_of_every_table(source_url, restored_url):
    source_tables = read_tables(source_url)

    assert source_tables["sales_orders"]
    assert read_tables(restored_url) == source_tables


def test_restored_server_serves_the_same_lists(source_url, restored_url):
    source_lists = read_lists(source_url)

    assert all(source_lists.values())
    assert read_lists(restored_url) == source_lists


def test_restored_server_serves_every_photo(source_url, restored_url):
    photos = download_photos(restored_url)

    assert {Image.open(BytesIO(photo)).format for photo in photos} == {"JPEG"}
    assert photos == download_photos(source_url)


def test_restored_server_continues_the_history_of_an_order(restored_url):
    with log_in_as_administrator(restored_url) as admin:
        path = f"/orders/{admin.list_items('/orders')[0]['id']}"

        comment = admin.post(f"{path}/comments", {"text": "Written after the restore"})

        assert admin.list_items(f"{path}/activity")[0] == comment
