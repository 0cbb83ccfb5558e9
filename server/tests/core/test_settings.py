import pytest

from lanyuan.core.settings import load_production_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://lanyuan:hunter2@database/lanyuan",
    "REDIS_URL": "redis://cache/0",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "PUBLIC_BASE_URL": "https://lanyuan.test/",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_public_base_url_loses_its_trailing_slash():
    assert load_production_settings().public_base_url == "https://lanyuan.test"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_production_settings()


@pytest.mark.parametrize(
    "secret_key", ["short", "a" * 64, "please-change-this-value-before-going-live"]
)
def test_placeholder_secret_stops_startup(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_production_settings()


def test_representation_holds_no_secret():
    representation = repr(load_production_settings())

    assert "hunter2" not in representation
    assert ENVIRONMENT["SECRET_KEY"] not in representation
