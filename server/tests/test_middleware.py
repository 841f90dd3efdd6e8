from functools import partial

import httpx2
import pytest

from tests.support import get_error

MEBIBYTE = 1024 * 1024
CHUNK_BYTES = 64 * 1024


def upload_ten_mebibytes(client, headers):
    """Return the response and the number of bytes that the application read."""
    read_bytes = 0

    async def generate_chunks():
        nonlocal read_bytes
        while read_bytes < 10 * MEBIBYTE:
            read_bytes += CHUNK_BYTES
            yield b" " * CHUNK_BYTES

    # TestClient would buffer the whole body; this transport streams it.
    streaming_client = httpx2.AsyncClient(transport=httpx2.ASGITransport(client.app))
    post = partial(streaming_client.post, content=generate_chunks(), headers=headers)
    response = client.portal.call(post, "http://testserver/sync/push")
    return response, read_bytes


def test_oversized_content_length_is_refused_unread(client):
    response, read_bytes = upload_ten_mebibytes(client, {"Content-Length": str(10 * MEBIBYTE)})

    assert get_error(response) == (413, "payload_too_large")
    assert read_bytes == 0


def test_oversized_chunked_body_is_refused_at_the_limit(client):
    response, read_bytes = upload_ten_mebibytes(client, {"Transfer-Encoding": "chunked"})

    assert get_error(response) == (413, "payload_too_large")
    assert read_bytes == MEBIBYTE + CHUNK_BYTES


@pytest.mark.parametrize(("byte_count", "expected_status"), [(MEBIBYTE, 204), (MEBIBYTE + 1, 413)])
def test_body_is_limited_to_one_mebibyte(device, byte_count, expected_status):
    path = f"/sync/push?keyId={device.key['keyId']}"

    response = device.request("POST", path, content=b"[]".ljust(byte_count))

    assert response.status_code == expected_status


def test_responses_forbid_caching(device):
    assert device.pull().headers["Cache-Control"] == "no-store"
