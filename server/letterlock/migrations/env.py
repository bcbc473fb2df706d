"""Alembic environment. `letterlock.system.migration` supplies the engine."""

from alembic import context

from letterlock.database import Base

with context.config.attributes["engine"].begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
