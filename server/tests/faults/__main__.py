"""`python -m tests.faults`: carries messages through a cluster while its processes are killed and its services cut off."""

import random
import sys
import tempfile
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import partial
from pathlib import Path

import click

from tests.faults import checks
from tests.faults.cluster import Cluster
from tests.faults.traffic import KIND_WEIGHTS, Pair
from tests.support.deployment import Deployment, wait_until

PAIR_COUNT = 10
PROGRESS_TIMEOUT_SECONDS = 300
SETTINGS = {"relay_first_retry_seconds": 1, "relay_lease_seconds": 20, "trial_daily_recipient_limit": 100_000}


@click.command()
@click.option("--messages", "message_count", default=10_000, show_default=True)
@click.option("--rounds", "round_count", default=2, show_default=True, help="How often each fault occurs.")
@click.option("--seed", default=1, show_default=True, help="Determines the workload and the order of the faults.")
def main(message_count, round_count, seed):
    start_time = time.monotonic()
    with tempfile.TemporaryDirectory() as directory, Deployment(Path(directory), **SETTINGS) as deployment:
        cluster = Cluster(deployment)
        pairs = [Pair(cluster, index, seed) for index in range(PAIR_COUNT)]
        run_traffic(cluster, pairs, message_count // PAIR_COUNT, round_count, seed)
        wait_for_background_work(cluster, pairs)
        print_summary(cluster, pairs, time.monotonic() - start_time)
        has_passed = run_checks(cluster, pairs)
    sys.exit(0 if has_passed else 1)


def run_traffic(cluster, pairs, messages_per_pair, round_count, seed):
    """Faults are spaced by acknowledged messages and not by time, so a run has all of them on any machine."""
    faults = list(cluster.list_faults().items()) * round_count
    random.Random(seed).shuffle(faults)
    with ThreadPoolExecutor(len(pairs)) as executor:
        futures = [executor.submit(pair.send_messages, messages_per_pair) for pair in pairs]
        for number, (description, inject_fault) in enumerate(faults, start=1):
            threshold = messages_per_pair * len(pairs) * number // (len(faults) + 1)
            wait_until(
                partial(has_progressed, pairs, futures, threshold),
                f"{threshold} messages are sent",
                PROGRESS_TIMEOUT_SECONDS,
            )
            click.echo(f"{threshold:>6} messages: {description}")
            inject_fault()
        for future in futures:
            future.result()


def has_progressed(pairs, futures, message_count):
    for future in futures:
        if future.done() and future.exception():
            raise RuntimeError("a sender failed") from future.exception()
    return sum(pair.count_acknowledged() for pair in pairs) >= message_count


def wait_for_background_work(cluster, pairs):
    # What a failed request left behind is cleaned up minutes or hours later. This brings those times forward.
    cluster.deployment.execute_sql("UPDATE media_objects SET cleanup_at = now() WHERE cleanup_at IS NOT NULL")
    cluster.deployment.execute_sql("UPDATE outbound_mail SET next_attempt_at = now() WHERE attempt_count = 0")
    # On a timeout, the checks report what is left.
    with suppress(TimeoutError):
        wait_until(
            lambda: not checks.find_unrelayed_mail(cluster, pairs) and not checks.find_object_mismatches(cluster, pairs),
            "the workers are idle",
            PROGRESS_TIMEOUT_SECONDS,
        )
    for pair in pairs:
        pair.sync_reader()


def print_summary(cluster, pairs, elapsed_seconds):
    counts = {kind: sum(len(pair.acknowledged[kind]) for pair in pairs) for kind in KIND_WEIGHTS}
    click.echo(f"Acknowledged in {elapsed_seconds:.0f} s: {counts}; retries: {sum(pair.retry_count for pair in pairs)}")
    click.echo(f"Outbound mail relayed more than once: {len(cluster.relay.subjects) - len(set(cluster.relay.subjects))}")


def run_checks(cluster, pairs):
    violations = {
        description: list(find_violations(cluster, pairs)) for description, find_violations in checks.CHECKS.items()
    }
    for description, found in violations.items():
        click.echo(f"FAIL {description}: {len(found)} violations, such as {found[0]}" if found else f"PASS {description}")
    return not any(violations.values())


main()
