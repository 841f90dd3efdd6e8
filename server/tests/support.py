"""Fakes, factories and API clients that the tests share."""

from base64 import b64encode
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from fastapi.testclient import TestClient

from app.accounts.service import grant_premium

EMAIL = "ada@example.com"
OTHER_EMAIL = "grace@example.com"
SECRET_KEY = "0123456789abcdef" * 4


class FakeClock:
    def __init__(self):
        self.now = datetime(2030, 1, 1, tzinfo=UTC)

    def get_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.code_by_email = {}

    def send_code(self, email, code):
        self.code_by_email[email] = code


class ApiClient(TestClient):
    """One worker, with shortcuts for signing in."""

    @property
    def context(self):
        return self.app.state.context

    def request_code(self, email=EMAIL):
        return self.post("/auth/code", json={"email": email})

    def receive_code(self, email=EMAIL):
        self.request_code(email).raise_for_status()
        return self.context.mailer.code_by_email[email]

    def verify_code(self, code, email=EMAIL):
        return self.post("/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email=EMAIL):
        response = self.verify_code(self.receive_code(email), email).raise_for_status()
        return Device(self, response.json()["token"])

    def grant_premium(self, email=EMAIL, expires_at=None):
        self.portal.call(grant_premium, self.context.database, email, "yearly", expires_at)

    def create_sync_device(self, email=EMAIL):
        self.grant_premium(email)
        device = self.sign_in(email)
        device.put_key().raise_for_status()
        return device


class Device:
    """A signed-in client that holds one sync key."""

    def __init__(self, client, token):
        self.client = client
        self.token = token
        self.key = build_key()

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        return self.client.request(method, path, headers=headers, **options)

    def put_key(self):
        return self.request("PUT", "/sync/key", json=self.key)

    def push(self, records):
        return self.request("POST", f"/sync/push?keyId={self.key['keyId']}", json=records)

    def pull(self, since=None):
        parameters = {"keyId": self.key["keyId"]} | ({"since": since} if since else {})
        return self.request("GET", "/sync/pull", params=parameters)

    def pull_pages(self, since=None):
        pages = [self.pull(since).raise_for_status().json()]
        while pages[-1]["hasMore"]:
            pages.append(self.pull(pages[-1]["nextCursor"]).raise_for_status().json())
        return pages

    def pull_records(self, since=None):
        return [record for page in self.pull_pages(since) for record in page["records"]]


def build_base64(byte_count):
    return b64encode(b"x" * byte_count).decode()


def build_key(**overrides):
    return {
        "keyId": str(uuid4()),
        "kdf": {"algorithm": "scrypt", "n": 2**17, "r": 8, "p": 1},
        "salt": build_base64(16),
        "verifier": build_base64(44),
    } | overrides


def build_record(**overrides):
    return {
        "id": str(uuid4()),
        "type": "session",
        "updatedAt": "2029-06-01T12:00:00.000Z",
        "deleted": False,
        "ciphertext": build_base64(40),
    } | overrides


def build_records(record_count, **overrides):
    return [build_record(**overrides) for _ in range(record_count)]


def build_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def get_error(response):
    return response.status_code, response.json()["code"]


def run_in_parallel(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
