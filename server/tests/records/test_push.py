import pytest

from tests.support.database import race_requests
from tests.support.writes import build_asset, build_delete, build_sample, build_update

LOW_WRITE_ID = "00000000-0000-4000-8000-000000000000"
HIGH_WRITE_ID = "ffffffff-ffff-4fff-bfff-ffffffffffff"


def test_pushed_record_reaches_other_members(project, owner, editor, asset):
    sample = project.add_record(editor, build_sample(asset))

    assert project.find_record(owner, sample) == {
        "id": sample["recordId"],
        "collection": "sample",
        "assetId": asset["recordId"],
        "sampleId": sample["recordId"],
        "createdBy": editor.id,
        "updatedBy": editor.id,
        "updatedAt": sample["updatedAt"],
        "deleted": False,
        "keyVersion": 1,
        "hasCodeHash": False,
        "writeId": sample["writeId"],
        "ciphertext": sample["ciphertext"],
    }


def test_authors_come_from_the_token(project, owner, editor, asset):
    project.add_record(editor, build_update(asset, createdBy=editor.id, updatedBy=owner.id))

    record = project.find_record(owner, asset)
    assert (record["createdBy"], record["updatedBy"]) == (owner.id, editor.id)


def test_response_has_the_cursors_before_and_after_the_batch(project, owner):
    cursor_before = project.pull_page(owner)["cursor"]

    body = project.post_writes(owner, build_asset(), build_asset()).json()

    assert (body["cursorBefore"], body["cursorAfter"]) == (cursor_before, cursor_before + 2)


def test_response_has_the_access_version_of_a_pull(project, editor):
    body = project.post_writes(editor, build_asset()).json()

    assert body["accessVersion"] == project.pull_page(editor)["accessVersion"]


def test_upper_case_ids_refer_to_the_same_record(project, owner, asset):
    upper_case_id = asset["recordId"].upper()
    update = build_update(asset, recordId=upper_case_id, assetId=upper_case_id)

    project.add_record(owner, update)

    assert project.find_record(owner, asset)["ciphertext"] == update["ciphertext"]


@pytest.mark.parametrize("name", ["writeId", "recordId", "assetId", "codeHash", "ciphertext"])
def test_comma_in_a_value_returns_422(project, owner, name):
    """The bulk statements receive each column as comma-separated text."""
    write = build_asset(codeHash="A" * 43 + "=")

    response = project.post_writes(owner, {**write, name: f"{write[name]},{write[name]}"})

    assert response.status_code == 422


def test_delete_retains_the_ciphertext(project, owner, asset):
    delete = project.add_record(owner, build_delete(asset))

    record = project.find_record(owner, asset)
    assert (record["deleted"], record["ciphertext"]) == (True, delete["ciphertext"])


def test_later_update_restores_a_deleted_record(project, owner, asset):
    project.add_record(owner, build_delete(asset))

    project.add_record(owner, build_update(asset))

    assert project.find_record(owner, asset)["deleted"] is False


def test_sample_of_a_deleted_asset_is_stored_and_flagged(project, owner, editor, asset):
    project.add_record(owner, build_delete(asset))

    [result] = project.post_writes(editor, build_sample(asset)).json()["results"]

    assert (result["status"], result["isAssetDeleted"]) == ("applied", True)


def test_sample_is_stored_before_its_asset_is_resent_after_a_restore(project, editor):
    assert project.push_writes(editor, build_sample(build_asset())) == ["applied"]


def test_earlier_write_is_superseded(project, owner, editor, asset):
    earlier, later = build_update(asset), build_update(asset)
    project.add_record(owner, later)

    assert project.push_writes(editor, earlier) == ["superseded"]
    assert project.find_record(owner, asset)["writeId"] == later["writeId"]


@pytest.mark.parametrize(
    "write_ids", [(LOW_WRITE_ID, HIGH_WRITE_ID), (HIGH_WRITE_ID, LOW_WRITE_ID)]
)
def test_higher_write_id_wins_a_tie(project, owner, asset, write_ids):
    update = build_update(asset)

    for write_id in write_ids:
        project.push_writes(owner, {**update, "writeId": write_id})

    assert project.find_record(owner, asset)["writeId"] == HIGH_WRITE_ID


def test_later_write_wins_between_concurrent_batches(database, project, owner, editor, asset):
    earlier, later = build_update(asset), build_update(asset)

    race_requests(
        database,
        project,
        lambda: project.post_writes(owner, later),
        lambda: project.post_writes(editor, earlier),
    )

    assert project.find_record(owner, asset)["writeId"] == later["writeId"]


def test_replayed_batch_returns_the_same_statuses(project, owner):
    asset = build_asset()
    earlier, later = build_update(asset), build_update(asset)

    statuses = [project.push_writes(owner, asset, later, earlier) for _ in range(2)]

    assert statuses == [["applied", "applied", "superseded"]] * 2


def test_replayed_batch_stores_nothing(project, owner, asset):
    earlier, later = build_update(asset), build_update(asset)
    project.push_writes(owner, later, earlier)
    page, revisions = project.pull_page(owner), project.get_revisions(owner, asset).json()

    project.push_writes(owner, asset, later, earlier)

    assert project.pull_page(owner) == page
    assert project.get_revisions(owner, asset).json() == revisions


def test_retry_that_overlaps_its_first_request_stores_one_version(database, project, owner):
    asset = build_asset()

    responses = race_requests(database, project, *[lambda: project.post_writes(owner, asset)] * 2)

    assert [response.json()["results"][0]["status"] for response in responses] == ["applied"] * 2
    assert len(project.get_revisions(owner, asset).json()) == 1
