from functools import cache, partial

import pytest

from tests.access.expectations import CALLERS
from tests.access.scenario import create_scenario


@pytest.fixture(scope="session")
def get_scenario(server):
    return cache(partial(create_scenario, server))


@pytest.fixture(params=CALLERS)
def scenario(request, get_scenario):
    """Shared between tests, which may write records but must not change anyone's access."""
    return get_scenario(request.param)
