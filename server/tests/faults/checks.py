"""Invariants after the run. Each `find_*` function returns the violations."""

from collections import Counter

from letterlock.media.storage import build_object_key
from letterlock.storage.factory import create_object_store
from tests.chat.participant import build_message
from tests.support.raw_socket import RawSocket


def count_copies(pair):
    return Counter(mail["subject"] for mail in pair.synced_entities["mail"].values())


def find_chat_mismatches(_cluster, pairs):
    def list_synced_ids(pair):
        messages = pair.synced_entities["chatMessage"]
        return sorted(messages, key=lambda message_id: messages[message_id]["position"])

    return [pair.conversation_id for pair in pairs if list_synced_ids(pair) != pair.acknowledged["chat"]]


def find_mail_mismatches(_cluster, pairs):
    mismatches = []
    for pair in pairs:
        copy_counts = count_copies(pair)
        for subject in pair.acknowledged["internal"] + pair.acknowledged["inbound"]:
            if copy_counts[subject] != 1:
                mismatches.append(subject)
    return mismatches


def find_unrelayed_mail(cluster, pairs):
    return {subject for pair in pairs for subject in pair.acknowledged["outbound"]} - set(cluster.relay.subjects)


def find_quota_mismatches(cluster, _pairs):
    return cluster.deployment.execute_sql("""
        SELECT username FROM accounts
        WHERE used_bytes <> (SELECT coalesce(sum(size_bytes), 0) FROM mail_messages WHERE account_id = accounts.id)
    """)


def find_object_mismatches(cluster, _pairs):
    attachments = cluster.deployment.execute_sql("SELECT storage_key FROM attachments")
    stored_keys = set(create_object_store(cluster.deployment.settings.storage_url).list_keys(""))
    return stored_keys ^ {build_object_key(attachment.storage_key) for attachment in attachments}


def find_undelivered_events(cluster, pairs):
    """Send one more chat message in each direction between the two API processes."""
    pair, undelivered_ids = pairs[0], []
    for sending_api, receiving_api in (cluster.apis, reversed(cluster.apis)):
        reader_socket = RawSocket(receiving_api.url, pair.reader.token)
        sender_socket = RawSocket(sending_api.url, pair.sender.token)
        message = build_message(pair.conversation_id, [pair.sender, pair.reader])
        sender_socket.emit("message:send", message)
        if reader_socket.receive_entity("chatMessage")["id"] != message["id"]:
            undelivered_ids.append(message["id"])
    return undelivered_ids


CHECKS = {
    "every chat message reached its reader once and in order": find_chat_mismatches,
    "every acknowledged mail reached its reader once": find_mail_mismatches,
    "every outbound mail was relayed at least once": find_unrelayed_mail,
    "every quota equals the stored sizes": find_quota_mismatches,
    "no object is missing or orphaned": find_object_mismatches,
    "live events cross the API processes again": find_undelivered_events,
}
