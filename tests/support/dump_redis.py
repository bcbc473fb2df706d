"""Usage: dump_redis.py REDIS_URL NAMESPACE. Prints a JSON object that maps each key of the namespace to its value."""

import json
import sys

import redis

# DUMP compresses a long value, which would hide text in it.
READ_COMMANDS = {
    b"string": ("GET",),
    b"list": ("LRANGE", 0, -1),
    b"set": ("SMEMBERS",),
    b"zset": ("ZRANGE", 0, -1),
    b"hash": ("HGETALL",),
    # The key expired or was consumed after the scan.
    b"none": ("EXISTS",),
}


def read_value(client, key):
    command, *arguments = READ_COMMANDS[client.type(key)]
    return repr(client.execute_command(command, key, *arguments))


redis_url, namespace = sys.argv[1:]
client = redis.Redis.from_url(redis_url)
print(json.dumps({repr(key): read_value(client, key) for key in client.scan_iter(f"{namespace}:*", count=1000)}))
