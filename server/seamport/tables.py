"""Imports every models module, so that `metadata` holds all tables and their foreign keys resolve."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData
from sqlmodel import SQLModel


def load_metadata() -> MetaData:
    for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"seamport.{models_path.parent.name}.models")
    return SQLModel.metadata
