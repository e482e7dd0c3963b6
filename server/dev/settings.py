import secrets

from pydantic import SecretStr

from seamport.core.settings import Settings


def build_disposable_settings(database_url: str) -> Settings:
    """Return settings for a database that is dropped after the run: a random secret and fast password hashes."""
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(secrets.token_hex(32)),
        open_registration=True,
        password_hash_rounds=4,
    )
