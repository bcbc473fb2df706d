from contextlib import suppress

import pytest

from letterlock.database import queue_task, transaction
from letterlock.errors import ConflictError
from letterlock.media.tasks import clean_up_media


def test_task_is_published_only_after_the_commit(queued_tasks):
    with transaction():
        queue_task(clean_up_media)
        tasks_before_commit = list(queued_tasks)

    assert (tasks_before_commit, queued_tasks) == ([], [(clean_up_media.name, ())])


def test_exception_rolls_the_transaction_back(account):
    with suppress(ConflictError), transaction():
        account.used_bytes = 5
        raise ConflictError

    assert account.used_bytes == 0


def test_transactions_cannot_be_nested(app_context):
    with transaction(), pytest.raises(RuntimeError, match="nested"), transaction():
        pass
