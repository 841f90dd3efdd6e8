import pytest

from tests.support import build_record


@pytest.fixture
def stored_record(device):
    record = build_record()
    device.push([record]).raise_for_status()
    return record
