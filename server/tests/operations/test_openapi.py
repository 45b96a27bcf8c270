"""Schemathesis on the committed openapi.json. For a longer run: --hypothesis-profile thorough."""

import json

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.databases import SERVER_DIRECTORY
from quadrat.app import build_api
from tests.support.projects import create_project
from tests.support.users import create_user
from tests.support.values import generate_email
from tests.support.waiting import TIMEOUT_S
from tests.support.writes import build_asset, build_photo

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]


class StoredData:
    """An Owner, and real values by field name, with which a request passes the access checks."""

    def __init__(self, server, path):
        self.owner = create_user(server)
        project = create_project(self.owner)
        asset = project.add_record(self.owner, build_asset())
        photo = project.add_record(self.owner, build_photo(asset))
        self.values = {
            "projectId": project.id,
            "membershipId": create_membership_id(project, path),
            "sessionId": self.owner.get_json("/account/sessions")[0]["id"],
            "recordId": asset["recordId"],
            "assetId": asset["recordId"],
            "assetIds": [asset["recordId"]],
            "photoId": photo["recordId"],
            "userId": self.owner.id,
            "publicKey": self.owner.public_key,
            "keyVersion": 1,
            "expectedRevision": 1,
        }

    def insert_values(self, generated):
        if isinstance(generated, list):
            return [self.insert_values(item) for item in generated]
        if isinstance(generated, dict):
            return {
                name: self.values.get(name) or self.insert_values(value)
                for name, value in generated.items()
            }
        return generated


def create_membership_id(project, path):
    if path.startswith("/invites"):
        other_project = create_project(create_user(project.owner.server))
        return other_project.create_invite(project.owner.email)
    if path.endswith("/transfer"):
        return project.find_member(project.add_unapproved_member("editor").email)["id"]
    return project.create_invite(generate_email())


def test_committed_document_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_api().openapi()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_get_documented_responses(server, operation):
    stored = StoredData(server, operation.path)
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @given(case=cases, has_real_body_values=st.booleans())
    def check_case(case, has_real_body_values):
        case.path_parameters = stored.insert_values(case.path_parameters)
        if has_real_body_values:
            case.body = stored.insert_values(case.body)

        response = case.call(
            base_url=str(server.http.base_url), headers=stored.owner.headers, timeout=TIMEOUT_S
        )

        case.validate_response(response, checks=CHECKS)

    check_case()
