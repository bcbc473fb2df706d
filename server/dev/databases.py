"""Creates and removes the PostgreSQL databases and Redis namespaces of development and tests."""

import redis
from psycopg.sql import Identifier
from sqlalchemy import Connection, NullPool, create_engine, text

from letterlock.config import Settings
from letterlock.database import build_database_url


def create_database(database_url: str) -> None:
    database_name = _get_database_name(database_url)
    with _connect_to_maintenance_database(database_url) as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": database_name}):
            connection.execute(
                text(f"CREATE DATABASE {Identifier(database_name).as_string()} ENCODING 'UTF8' TEMPLATE template0")
            )


def drop_database(database_url: str) -> None:
    quoted_name = Identifier(_get_database_name(database_url)).as_string()
    with _connect_to_maintenance_database(database_url) as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def delete_redis_keys(settings: Settings) -> None:
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_namespace}:*", count=1000):
            client.delete(key)


def _get_database_name(database_url: str) -> str:
    database_name = build_database_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL must name a database")
    return database_name


def _connect_to_maintenance_database(database_url: str) -> Connection:
    maintenance_url = build_database_url(database_url).set(database="postgres")
    return create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()
