"""Dev entry point: prepares a database, seeds the demo company and serves the API with stand-ins."""

import argparse
import secrets
import signal
import sys
from pathlib import Path

import psycopg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.databases import (
    SERVER_DIRECTORY,
    connect_to_maintenance_database,
    create_database_if_missing,
    create_temporary_database,
    get_dev_database_url,
    migrate_database,
)
from dev.demo.company import print_demo_logins
from dev.demo.seed import seed_demo_company
from dev.mailers import FileMailer
from dev.settings import build_disposable_settings
from seamport.app import create_app
from seamport.core.settings import Settings
from seamport.notifications.push_gateway import WebSocketPushGateway

STATE_DIRECTORY = SERVER_DIRECTORY / ".dev"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--mail-directory", type=Path, default=STATE_DIRECTORY / "mail")
    parser.add_argument("--temporary-database", action="store_true", help="use a new database and drop it on exit")
    return parser.parse_args()


def load_secret_key() -> SecretStr:
    """Return this checkout's secret, generated on first use, so that tokens stay valid across restarts."""
    path = STATE_DIRECTORY / "secret_key"
    if not path.exists():
        STATE_DIRECTORY.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


def serve_api(settings: Settings, arguments: argparse.Namespace) -> None:
    app = create_app(settings, WebSocketPushGateway(settings), FileMailer(arguments.mail_directory))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    seed_demo_company(settings)
    print_demo_logins()
    uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


def main() -> None:
    arguments = parse_arguments()
    database_url = get_dev_database_url()
    try:
        connect_to_maintenance_database(database_url).close()
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a user that may create databases ({cause})")

    if arguments.temporary_database:
        # Uvicorn re-raises SIGTERM after shutdown; exit normally so that the database is dropped.
        signal.signal(signal.SIGTERM, lambda *_: sys.exit())
        with create_temporary_database("e2e") as temporary_url:
            serve_api(build_disposable_settings(temporary_url), arguments)
    else:
        create_database_if_missing(database_url)
        migrate_database(database_url)
        serve_api(Settings(database_url=database_url, secret_key=load_secret_key(), open_registration=True), arguments)


if __name__ == "__main__":
    main()
