import pytest

from tests.support.projects import create_project
from tests.support.users import get_error
from tests.support.values import generate_base64, generate_id
from tests.support.writes import (
    build_asset,
    build_photo,
    build_sample,
    build_update,
    build_write,
)

END_OF_YEAR_9999_MS = 253_402_300_799_999
MAX_JAVASCRIPT_DATE_MS = 8_640_000_000_000_000
NEW_ID = generate_id()

# Each builder takes a stored asset and a stored sample of it.
INVALID_WRITES = {
    "asset_without_its_id": lambda asset, sample: build_asset(assetId=None),
    "asset_of_another_asset": lambda asset, sample: build_asset(assetId=asset["recordId"]),
    "sample_without_an_asset": lambda asset, sample: build_write("sample"),
    "sample_without_its_id": lambda asset, sample: build_sample(asset, sampleId=None),
    "sample_of_itself": lambda asset, sample: build_write(
        "sample", recordId=NEW_ID, assetId=NEW_ID
    ),
    "sample_of_a_sample": lambda asset, sample: build_write("sample", assetId=sample["recordId"]),
    "sample_with_a_code": lambda asset, sample: build_sample(asset, codeHash=generate_base64()),
    "photo_without_an_asset": lambda asset, sample: build_write("photo"),
    "photo_with_mismatched_parents": lambda asset, sample: build_photo(
        {**sample, "assetId": NEW_ID}
    ),
    "shape_with_an_asset": lambda asset, sample: build_write("shape", assetId=asset["recordId"]),
    "second_project_record": lambda asset, sample: build_write("project"),
    "changed_collection": lambda asset, sample: build_update(sample, collection="photo"),
    "changed_asset": lambda asset, sample: build_update(sample, assetId=NEW_ID),
    "time_that_no_edit_could_exceed": lambda asset, sample: build_update(
        asset, updatedAt=MAX_JAVASCRIPT_DATE_MS
    ),
}


@pytest.mark.parametrize("case_name", INVALID_WRITES)
def test_invalid_write_is_rejected_without_failing_the_batch(project, owner, asset, case_name):
    sample = project.add_record(owner, build_sample(asset))
    invalid_write = INVALID_WRITES[case_name](asset, sample)

    statuses = project.push_writes(owner, build_asset(), invalid_write, build_asset())

    assert statuses == ["applied", "invalid", "applied"]


def test_record_with_the_latest_accepted_time_can_be_edited(project, owner):
    asset = project.add_record(owner, build_asset(updatedAt=END_OF_YEAR_9999_MS))

    edit = build_update(asset, updatedAt=END_OF_YEAR_9999_MS + 1)

    assert project.push_writes(owner, edit) == ["applied"]


def test_record_of_another_project_cannot_be_changed_or_referenced(owner, asset):
    other_project = create_project(owner)

    statuses = other_project.push_writes(owner, build_update(asset), build_sample(asset))

    assert statuses == ["forbidden", "forbidden"]


def test_record_is_limited_to_256_kb(project, owner):
    at_limit = build_asset(ciphertext=generate_base64(256 * 1024))
    over_limit = build_asset(ciphertext=generate_base64(256 * 1024 + 3))

    assert project.push_writes(owner, at_limit, over_limit) == ["applied", "invalid"]


def test_project_is_limited_to_100_sample_fields(project, owner):
    fields = [build_write("sample_field") for _ in range(101)]
    project.push_writes(owner, *fields[:99])

    statuses = project.push_writes(owner, *fields[99:], build_update(fields[0]))

    assert statuses == ["applied", "invalid", "applied"]


@pytest.mark.parametrize(("write_count", "expected_status"), [(0, 422), (1000, 200), (1001, 422)])
def test_batch_has_1_to_1000_writes(project, owner, write_count, expected_status):
    response = project.post_writes(owner, *[build_asset() for _ in range(write_count)])

    assert response.status_code == expected_status


def test_malformed_write_error_names_the_field(project, owner):
    response = project.post_writes(owner, build_asset(), build_asset(ciphertext="not base64"))

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith("body.writes.1.ciphertext: ")
