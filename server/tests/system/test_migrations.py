import secrets
from uuid import uuid4

import alembic.command
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect, text

from dev.databases import create_database, drop_database
from letterlock.database import Base, build_database_url, db
from letterlock.system.migration import build_alembic_config, migrate_database

INSERT_FIRST_SCHEMA_ROWS = text("""
    WITH account AS (
        INSERT INTO accounts (
            id, username, created_at, auth_verifier, recovery_verifier, kdf_salt, kdf_version, public_key,
            signing_public_key, enc_priv_key_pwd, enc_priv_key_recovery, totp_enabled, plan, trial_ends_at,
            quota_bytes, used_bytes, vault_bytes, sync_epoch, sequence_number
        ) VALUES (:id, 'maya', now(), '', '', '', 1, '', '', 'seed', '', false, 'trial', now(), 1, 0, 0, :id, 0)
    )
    INSERT INTO mail_messages (
        id, account_id, folder, read, starred, from_addr, to_addrs, cc_addrs, subject, sent_at, received_at,
        origin, envelope_id, enc_body, enc_session_key, size_bytes
    ) VALUES (:id, :id, 'inbox', false, false, '', '{}', '{}', '', now(), now(), 'external', :id, 'body', '', 4)
""")
INSERT_REVISION_0009_ROWS = text("""
    WITH conversation AS (
        INSERT INTO conversations (id, type, created_at, last_position) VALUES (:id, 'group', now(), 0)
    ), member AS (
        INSERT INTO members (conversation_id, account_id, role, state, joined_at, is_request, cleared_position)
        VALUES (:id, :id, 'member', 'active', now(), true, 0)
    )
    INSERT INTO outbound_mail (
        id, account_id, from_addr, is_from_alias, subject, recipient_count, pending_recipients, attempt_count, created_at
    ) VALUES (:id, :id, 'maya@letterlock.test', false, '', 1, '{joe@example.com}', 0, now())
""")


@pytest.fixture
def empty_database(settings):
    url = build_database_url(settings.database_url).set(database=f"letterlock_test_{secrets.token_hex(6)}")
    create_database(url.render_as_string(hide_password=False))
    yield create_engine(url, poolclass=NullPool)
    drop_database(url.render_as_string(hide_password=False))


@pytest.fixture
def upgraded_connection(empty_database):
    """A connection to a database whose rows were stored at revision 0009."""
    migrate_database(empty_database, "0009")
    parameters = {"id": uuid4()}
    with empty_database.begin() as connection:
        connection.execute(INSERT_FIRST_SCHEMA_ROWS, parameters)
        connection.execute(INSERT_REVISION_0009_ROWS, parameters)
    migrate_database(empty_database)
    with empty_database.connect() as connection:
        yield connection


def test_head_revision_equals_the_models(app_context):
    assert compare_metadata(MigrationContext.configure(db.session.connection()), Base.metadata) == []


def test_data_survives_every_later_migration(empty_database):
    migrate_database(empty_database, "0001")
    with empty_database.begin() as connection:
        connection.execute(INSERT_FIRST_SCHEMA_ROWS, {"id": uuid4()})

    migrate_database(empty_database)

    with empty_database.connect() as connection:
        rows = connection.execute(text("SELECT enc_priv_key_pwd, enc_body FROM accounts, mail_messages")).all()
    assert rows == [(b"seed", b"body")]


def test_queued_mail_keeps_its_recipients_and_has_no_hashes(upgraded_connection):
    rows = upgraded_connection.execute(text("SELECT pending_recipients, recipient_hashes FROM outbound_mail")).all()

    assert rows == [(["joe@example.com"], [])]


def test_group_request_stays_a_request_without_added_by(upgraded_connection):
    assert upgraded_connection.execute(text("SELECT is_request, added_by FROM members")).all() == [(True, None)]


def test_downgrade_drops_every_table(empty_database):
    migrate_database(empty_database)

    alembic.command.downgrade(build_alembic_config(empty_database), "base")

    assert inspect(empty_database).get_table_names() == ["alembic_version"]
