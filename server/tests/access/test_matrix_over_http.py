import pytest
from websockets import InvalidStatus

from tests.access.expectations import (
    ACTIONS_BY_RECORD,
    MEMBERS,
    is_action_expected,
    list_operation_cases,
)
from tests.access.operations import OPERATIONS
from tests.access.scenario import create_scenario
from tests.support.projects import upload_photo
from tests.support.sockets import open_socket
from tests.support.writes import build_delete, build_sibling, build_update

PHOTO_NAMES = [name for name in ACTIONS_BY_RECORD if name.endswith("photo")]
WRITE_BUILDERS = {"C": build_sibling, "U": build_update, "D": build_delete}


def is_permitted(response):
    assert response.status_code in (200, 204, 401, 403, 404)
    return response.is_success


def get_refusal_status(caller_name):
    if caller_name == "anonymous":
        return 401
    return 403 if caller_name in MEMBERS else 404


def is_socket_accepted(scenario):
    try:
        with open_socket(scenario.caller, scenario.project):
            return True
    except InvalidStatus as error:
        if error.response.status_code != 403:
            raise
        return False


@pytest.mark.parametrize("record_name", ACTIONS_BY_RECORD)
def test_read_record(scenario, record_name):
    response = scenario.caller.get(f"{scenario.project.path}/changes")

    records = response.json()["records"] if is_permitted(response) else []
    is_visible = scenario.records[record_name]["recordId"] in [record["id"] for record in records]
    assert is_visible == is_action_expected(scenario.caller_name, record_name, "R")


@pytest.mark.parametrize("record_name", ACTIONS_BY_RECORD)
def test_read_revisions(scenario, record_name):
    response = scenario.project.get_revisions(scenario.caller, scenario.records[record_name])

    assert is_permitted(response) == is_action_expected(scenario.caller_name, record_name, "R")


@pytest.mark.parametrize("action_letter", WRITE_BUILDERS)
@pytest.mark.parametrize("record_name", ACTIONS_BY_RECORD)
def test_write_record(scenario, record_name, action_letter):
    write = WRITE_BUILDERS[action_letter](scenario.records[record_name])

    response = scenario.project.post_writes(scenario.caller, write)

    is_applied = is_permitted(response) and response.json()["results"][0]["status"] == "applied"
    assert is_applied == is_action_expected(scenario.caller_name, record_name, action_letter)


@pytest.mark.parametrize("record_name", PHOTO_NAMES)
def test_get_photo_url(scenario, record_name):
    response = scenario.caller.get(f"/photos/{scenario.records[record_name]['recordId']}/url")

    assert is_permitted(response) == is_action_expected(scenario.caller_name, record_name, "R")


@pytest.mark.parametrize("record_name", PHOTO_NAMES)
def test_upload_photo(scenario, record_name):
    response = upload_photo(scenario.caller, scenario.records[record_name])

    assert is_permitted(response) == is_action_expected(scenario.caller_name, record_name, "F")


def test_list_project(scenario):
    response = scenario.caller.get("/projects")

    projects = response.json()["projects"] if is_permitted(response) else []
    is_listed = scenario.project.id in [project["id"] for project in projects]
    assert is_listed == (scenario.caller_name in MEMBERS)


def test_open_live_socket(scenario):
    assert is_socket_accepted(scenario) == (scenario.caller_name in MEMBERS)


@pytest.mark.parametrize(("operation_name", "caller_name"), list_operation_cases(is_permitted=True))
def test_permitted_operation_succeeds(server, get_scenario, operation_name, caller_name):
    operation = OPERATIONS[operation_name]
    is_read_only = operation.route.startswith("GET")
    scenario = get_scenario(caller_name) if is_read_only else create_scenario(server, caller_name)

    assert operation.send_request(scenario).is_success


@pytest.mark.parametrize(
    ("operation_name", "caller_name"), list_operation_cases(is_permitted=False)
)
def test_other_operation_is_refused(get_scenario, operation_name, caller_name):
    response = OPERATIONS[operation_name].send_request(get_scenario(caller_name))

    assert response.status_code == get_refusal_status(caller_name)
