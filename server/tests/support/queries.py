from contextlib import contextmanager

from sqlalchemy import event

from letterlock.database import db


@contextmanager
def collect_statements():
    """Yield a list that receives the SQL statements that run inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
