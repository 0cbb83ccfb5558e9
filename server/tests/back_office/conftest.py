import pytest

from tests.back_office.support import BackOffice


@pytest.fixture
def back_office(staff_client, factory, grower):
    return BackOffice(staff_client, factory, grower)


@pytest.fixture
async def other_back_office(staff_client, factory):
    """Acts for a second grower."""
    return BackOffice(staff_client, factory, await factory.create_grower())
