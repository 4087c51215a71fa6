import asyncio
from unittest.mock import Mock

import argon2
import pytest

from katovolt_server.errors import ApiError, ErrorCode
from katovolt_server.passwords import HashingQueue, hash_password
from tests.helpers import PASSWORD, post_login


def test_hash_is_argon2id_with_19_mib_and_8_passes():
    assert hash_password(PASSWORD).startswith("$argon2id$v=19$m=19456,t=8,p=1$")


def test_unknown_user_costs_one_hash_with_the_parameters_of_a_stored_one(client, monkeypatch):
    expected = argon2.extract_parameters(hash_password(PASSWORD))
    hash_secret = Mock(wraps=argon2.low_level.hash_secret)
    monkeypatch.setattr(argon2.low_level, "hash_secret", hash_secret)

    post_login(client, "unknown")

    hash_secret.assert_called_once()
    for name in ("type", "memory_cost", "time_cost", "parallelism"):
        assert hash_secret.call_args.kwargs[name] == getattr(expected, name)


def test_waiting_for_an_occupied_slot_times_out():
    async def acquire_twice():
        queue = HashingQueue(timeout_seconds=0.01)
        async with queue.acquire_slot(), queue.acquire_slot():
            pass

    with pytest.raises(ApiError) as error:
        asyncio.run(acquire_twice())

    assert error.value.code is ErrorCode.SERVICE_UNAVAILABLE
