from pydantic import SecretStr

from app.settings import ServerSettings


class DevSettings(ServerSettings):
    database_url: str = "postgresql://marzano:marzano@127.0.0.1:5432/marzano_dev"
    # Constant, so that a development sign-in survives a restart.
    secret_key: SecretStr = SecretStr("development-secret-key-that-is-public")
    # Every interface, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    port: int = 8000
