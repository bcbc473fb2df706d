import alembic.command
from alembic.config import Config
from sqlalchemy import Engine


def build_alembic_config(engine: Engine) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "letterlock:migrations")
    return config


def migrate_database(engine: Engine, revision: str = "head") -> None:
    alembic.command.upgrade(build_alembic_config(engine), revision)
