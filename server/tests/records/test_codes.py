import pytest

from tests.support.database import race_requests
from tests.support.projects import build_assignment, create_project
from tests.support.values import generate_base64
from tests.support.writes import build_asset, build_delete, build_sample, build_update

CODE_HASH = generate_base64()
OTHER_CODE_HASH = generate_base64()


@pytest.fixture
def asset(project, owner):
    return project.add_record(owner, build_asset(codeHash=CODE_HASH))


def test_asset_with_a_duplicate_code_is_stored_without_the_code(project, owner, asset):
    duplicate = build_asset(codeHash=CODE_HASH)

    assert project.push_writes(owner, duplicate) == ["duplicate_code"]
    assert project.find_record(owner, duplicate)["hasCodeHash"] is False
    assert project.find_record(owner, asset)["hasCodeHash"] is True


def test_first_asset_of_a_batch_gets_the_code(project, owner):
    assets = [build_asset(codeHash=CODE_HASH) for _ in range(2)]

    assert project.push_writes(owner, *assets) == ["applied", "duplicate_code"]


def test_first_of_two_concurrent_batches_gets_the_code(database, project, owner, editor):
    responses = race_requests(
        database,
        project,
        lambda: project.post_writes(owner, build_asset(codeHash=CODE_HASH)),
        lambda: project.post_writes(editor, build_asset(codeHash=CODE_HASH)),
    )

    statuses = [response.json()["results"][0]["status"] for response in responses]
    assert statuses == ["applied", "duplicate_code"]


def test_replayed_duplicate_is_reported_again(project, owner, asset):
    duplicate = build_asset(codeHash=CODE_HASH)
    project.push_writes(owner, duplicate)

    assert project.push_writes(owner, duplicate) == ["duplicate_code"]


def test_edited_asset_retains_its_code(project, owner, asset):
    project.add_record(owner, build_update(asset))

    assert project.find_record(owner, asset)["hasCodeHash"] is True


def test_another_project_can_use_the_same_code(owner, asset):
    statuses = create_project(owner).push_writes(owner, build_asset(codeHash=CODE_HASH))

    assert statuses == ["applied"]


def test_deleting_an_asset_releases_its_code(project, owner, asset):
    statuses = project.push_writes(owner, build_delete(asset), build_asset(codeHash=CODE_HASH))

    assert statuses == ["applied", "applied"]


def test_restored_asset_is_a_duplicate_if_its_code_was_reused(project, owner, asset):
    project.push_writes(owner, build_delete(asset), build_asset(codeHash=CODE_HASH))

    assert project.push_writes(owner, build_update(asset)) == ["duplicate_code"]


def test_superseded_write_does_not_release_the_code(project, owner, asset):
    earlier_edit = build_update(asset, codeHash=None, updatedAt=0)

    statuses = project.push_writes(owner, earlier_edit, build_asset(codeHash=CODE_HASH))

    assert statuses == ["superseded", "duplicate_code"]


def test_one_batch_can_swap_two_codes(project, owner, asset):
    other_asset = project.add_record(owner, build_asset(codeHash=OTHER_CODE_HASH))
    swap = [
        build_update(asset, codeHash=OTHER_CODE_HASH),
        build_update(other_asset, codeHash=CODE_HASH),
    ]

    assert project.push_writes(owner, *swap) == ["applied", "applied"]
    assert [project.find_record(owner, write)["hasCodeHash"] for write in swap] == [True, True]


def test_code_of_a_hidden_asset_does_not_block_the_queue(project, asset):
    contractor = project.add_member("editor", **build_assignment())
    duplicate = build_asset(codeHash=CODE_HASH)

    statuses = project.push_writes(contractor, duplicate, build_sample(duplicate), build_asset())

    assert statuses == ["duplicate_code", "applied", "applied"]


def test_duplicate_code_result_does_not_identify_the_hidden_asset(project, asset):
    contractor = project.add_member("editor", **build_assignment())

    response = project.post_writes(contractor, build_asset(codeHash=CODE_HASH))

    assert asset["recordId"] not in response.text
