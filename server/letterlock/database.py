"""The model base class, the session, and transactions with after-commit callbacks."""

import logging
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from functools import partial
from typing import Any, TypeAlias

import orjson
import psycopg.errors
from celery import Task
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Row,
    Text,
    any_,
    bindparam,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import DeclarativeBase, QueryableAttribute

from letterlock.config import Settings
from letterlock.errors import ConflictError

logger = logging.getLogger(__name__)

AFTER_COMMIT_CALLBACKS = "after_commit_callbacks"
CONNECT_TIMEOUT_SECONDS = 10

AnyRow: TypeAlias = "Row[*tuple[Any, ...]]"


def _list_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        list[str]: ARRAY(Text()),
        datetime: DateTime(timezone=True),
        # VARCHAR(32) instead of a PostgreSQL enum type, so that a new member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_database_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "hide_parameters": True,
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    }
    db.init_app(app)


@contextmanager
def transaction() -> Iterator[None]:
    """Commit when the block ends and then run its after-commit callbacks; roll back if it raises.

    A unique violation becomes `ConflictError`: clients choose ids, so it is bad input and not a server fault.
    """
    session = db.session()
    if AFTER_COMMIT_CALLBACKS in session.info:
        raise RuntimeError("transaction() cannot be nested")
    callbacks: list[Callable[[], object]] = []
    session.info[AFTER_COMMIT_CALLBACKS] = callbacks
    try:
        yield
        session.commit()
    except BaseException as exception:
        session.rollback()
        if isinstance(exception, IntegrityError) and isinstance(exception.orig, psycopg.errors.UniqueViolation):
            raise ConflictError from exception
        raise
    finally:
        del session.info[AFTER_COMMIT_CALLBACKS]
    _run_callbacks(callbacks)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` once the enclosing `transaction()` has committed. A rollback discards it."""
    if AFTER_COMMIT_CALLBACKS not in db.session.info:
        raise RuntimeError("run_after_commit() requires an enclosing transaction()")
    db.session.info[AFTER_COMMIT_CALLBACKS].append(callback)


def queue_task(task: "Task[Any, Any]", *arguments: object) -> None:
    """Publish `task` after the commit. Publishing can fail, so a periodic job must find the same work."""
    run_after_commit(partial(task.apply_async, arguments, retry=False))


def execute_in_autocommit(statement: Executable, parameters: dict[str, Any] | None = None) -> Sequence[AnyRow]:
    """Run one statement that returns rows outside the session, in one round trip, and release its connection at once.

    Call it only while the session has no open transaction; otherwise the caller needs two pooled connections.
    """
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        return connection.execute(statement, parameters).all()


def match_any(column: QueryableAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but with one array parameter: PostgreSQL accepts at most 65,535 parameters."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def match_any_parameter(column: QueryableAttribute[Any], parameter_name: str) -> ColumnElement[bool]:
    """`match_any` for a prebuilt statement, which receives the list as `parameter_name`."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(column.type)))


def encode_json_parameter(value: object) -> str:
    """Encode many rows as one parameter, several times faster than psycopg encodes arrays. `bytes` become bytea literals."""
    return orjson.dumps(value, default=lambda binary: f"\\x{binary.hex()}", option=orjson.OPT_NON_STR_KEYS).decode()


def _run_callbacks(callbacks: list[Callable[[], object]]) -> None:
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The write is durable, so the caller must see success. Sync and the periodic jobs recover what is lost here.
            logger.exception("after-commit callback failed")
